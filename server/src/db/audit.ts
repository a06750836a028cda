import type { AuditAction } from '@dental/domain/wire/staff';
import type { Author } from '../callers';
import type { Db } from './database';
import { audit } from './schema/audit';

export type Deed = { action: AuditAction; memberId?: string; target?: string };

/** For a change, pass its transaction: the change and its record stand or fall together. */
export async function recordAudit(db: Db, staff: Author, at: Date, deed: Deed) {
  await db.insert(audit).values({ ...deed, at: at.toISOString(), staffId: staff.id, staffName: staff.name });
}
