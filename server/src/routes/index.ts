import type { Routes } from '../http/api';
import { importRoutes } from './imports';
import { insurerRoutes } from './insurer';
import { signInRoutes } from './signIn';
import { siteRoutes } from './sites';
import { staffAccessRoutes } from './staffAccess';

export const ROUTES: Routes[] = [insurerRoutes, signInRoutes, staffAccessRoutes, importRoutes, siteRoutes];
