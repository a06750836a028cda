import { createHash } from 'node:crypto';
import type { KeptSubject } from '@dental/domain/rules/refresh';
import type { Language } from '@dental/domain/text/language';
import {
  keptData,
  type Changes,
  type ChangesQuery,
  type KeptData,
  type Part,
} from '@dental/domain/wire/changes';
import type { Treatment } from '@dental/domain/wire/treatments';
import release from '../../../../package.json' with { type: 'json' };
import { coverageChecksum, glossaryChecksum } from '../../db/changes';
import { listCoverage } from '../../db/coverage';
import type { Db } from '../../db/database';
import { listGlossary } from '../../db/glossary';
import { listRequests } from '../../db/requests/read';
import { listTreatments } from '../../db/treatments';
import { listUsage } from '../../db/usage';
import type { Account } from '../../platform/callers';
import type { Context } from '../context';
import { matchMembership } from '../members';
import { latestNotificationPage } from '../notifications';

// A stamp is a hash of what the caller would read now. No write has to leave a mark, so none can forget to,
// and the order of commits, a restore from backup and the turn of a day need no care.

type Stamped = { stamp: string; data?: Part['data'] };

const STAMP_LENGTH = 12;

const stampOf = (...facts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(facts)).digest('base64url').slice(0, STAMP_LENGTH);

function stampAnswer<Subject extends KeptSubject>(
  subject: Subject,
  memberId: string,
  found: KeptData[Subject],
) {
  // Parsing drops the columns that members never see.
  const data = keptData[subject].parse(found);
  return { stamp: stampOf(subject, memberId, data), data };
}

/** After an import, a plan's whole crowd asks for one list. A stamp names its content, so none here is ever stale. */
const recentTables = new Map<string, Stamped>();
const TABLE_KEPT_MS = 60_000;

/** A long list that many members share is stamped by the database, and read only for a caller who lacks it. */
async function stampTable<Subject extends KeptSubject>(
  subject: Subject,
  held: string[],
  table: { checksum: () => Promise<string>; list: () => Promise<KeptData[Subject]> },
): Promise<Stamped> {
  const checksum = await table.checksum();
  const stamp = stampOf(subject, release.version, checksum);
  if (held.includes(stamp)) return { stamp };
  const recent = recentTables.get(stamp);
  if (recent) return recent;

  const stamped = { stamp, data: await table.list() };
  if (checksum !== (await table.checksum())) return stampTable(subject, held, table);
  recentTables.set(stamp, stamped);
  setTimeout(() => recentTables.delete(stamp), TABLE_KEPT_MS).unref();
  return stamped;
}

async function wholeHistory(db: Db, viewer: string, memberId: string, cursor?: string): Promise<Treatment[]> {
  const { items, nextCursor } = await listTreatments(db, viewer, memberId, cursor);
  return nextCursor ? [...items, ...(await wholeHistory(db, viewer, memberId, nextCursor))] : items;
}

/** Its statements run one by one, so that a caller holds one of the database's connections at most. */
export async function readChanges(
  context: Context,
  account: Account,
  { subjects, held }: ChangesQuery,
  language: Language,
): Promise<Changes> {
  const { db, config, hub } = context;
  const membership = await matchMembership(context, account, account.cpf);
  const viewer = membership.member.id;
  const family = membership.beneficiaries.map(({ id }) => id);

  async function firstPages() {
    const pages = [];
    for (const memberId of family)
      pages.push({ memberId, ...(await listRequests(db, viewer, memberId, undefined)) });
    return pages;
  }

  const stampers: Record<KeptSubject, (memberId: string) => Stamped | Promise<Stamped>> = {
    membership: (id) => stampAnswer('membership', id, membership),
    insurer: (id) => stampAnswer('insurer', id, config.insurer),
    coverage: () =>
      stampTable('coverage', held, {
        checksum: () => coverageChecksum(db, membership.plan.id),
        list: () => listCoverage(db, membership.plan.id),
      }),
    glossary: () =>
      stampTable('glossary', held, { checksum: () => glossaryChecksum(db), list: () => listGlossary(db) }),
    notifications: async (id) =>
      stampAnswer('notifications', id, await latestNotificationPage(context, id, undefined, language)),
    requests: async (id) => stampAnswer('requests', id, await firstPages()),
    treatments: async (id) => stampAnswer('treatments', id, await wholeHistory(db, viewer, id)),
    usage: async (id) => stampAnswer('usage', id, await listUsage(db, viewer, id)),
  };

  const parts = [];
  for (const subject of new Set(['membership' as const, ...subjects])) {
    for (const memberId of subject === 'treatments' || subject === 'usage' ? family : [viewer]) {
      const stamped = await stampers[subject](memberId);
      parts.push({ subject, memberId, ...(!held.includes(stamped.stamp) && stamped) } as Part);
    }
  }
  return { parts, spreadMs: hub.spreadMs() };
}
