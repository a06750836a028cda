import { listAudit } from '../db/audit';
import type { Context } from './context';

export const auditPage = ({ db }: Context, query: { q?: string; cursor?: string }) => listAudit(db, query);
