import type { ReceiptReading, ReceiptWarning } from '@dental/domain/wire/receipts';
import type { Db } from '../../db/database';
import { findMemberFile, reaisOrNull } from '../../db/members';
import { findEarlierUse, type Reading } from '../../db/receipts';
import { tooOften } from '../../platform/refusal';
import type { Context } from '../context';
import { fileForMember } from '../uploads';
import { readingsOf } from './readings';

/** What makes a file useless as a receipt. */
export const faultsOf = ({ needsPassword, isCancelled }: Reading) => [
  ...(needsPassword ? (['needsPassword'] as const) : []),
  ...(isCancelled ? (['cancelled'] as const) : []),
];

async function warningsOf(db: Db, viewer: string, reading: Reading): Promise<ReceiptWarning[]> {
  const faults = faultsOf(reading).map((kind) => ({ kind, request: null }));
  const earlier = await findEarlierUse(db, viewer, reading);
  return earlier
    ? [...faults, { kind: earlier.hasSameFile ? 'sameFile' : 'alreadyFiled', request: earlier }]
    : faults;
}

/** Null while the file is being read. */
export async function readReceiptFor(
  context: Context,
  viewer: string,
  url: string,
): Promise<ReceiptReading | null> {
  const { db } = context;
  await fileForMember(context, viewer, url);
  const { readings, isReading } = await readingsOf(context, viewer, [url]);
  const [reading] = readings;
  if (isReading) return null;
  if (!reading) throw tooOften();
  const isPatientSeen = reading.memberId && (await findMemberFile(db, viewer, reading.memberId));
  return {
    ...reading,
    amountBRL: reaisOrNull(reading.amountCentavos),
    memberId: isPatientSeen ? reading.memberId : null,
    procedureCodes: reading.lines.map((line) => line.procedureCode),
    warnings: await warningsOf(db, viewer, reading),
  };
}
