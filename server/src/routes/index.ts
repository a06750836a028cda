import type { Routes } from './http/api';
import { changeRoutes } from './changes';
import { batchRoutes } from './batches';
import { chatRoutes } from './chat';
import { coverageRoutes } from './coverage';
import { glossaryRoutes } from './glossary';
import { importRoutes } from './imports';
import { insurerRoutes } from './insurer';
import { memberRoutes } from './members';
import { networkRoutes } from './network';
import { notificationRoutes } from './notifications';
import { receiptRoutes } from './receipts';
import { requestRoutes } from './requests';
import { signInRoutes } from './signIn';
import { siteRoutes } from './sites';
import { staffAccessRoutes } from './staffAccess';
import { staffRequestRoutes } from './staffRequests';
import { taxStatementRoutes } from './taxStatements';
import { treatmentRoutes } from './treatments';
import { uploadRoutes } from './uploads';

export const ROUTES: Routes[] = [
  insurerRoutes,
  signInRoutes,
  changeRoutes,
  chatRoutes,
  coverageRoutes,
  glossaryRoutes,
  memberRoutes,
  networkRoutes,
  notificationRoutes,
  requestRoutes,
  staffRequestRoutes,
  batchRoutes,
  taxStatementRoutes,
  treatmentRoutes,
  uploadRoutes,
  receiptRoutes,
  staffAccessRoutes,
  importRoutes,
  siteRoutes,
];
