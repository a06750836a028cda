import type { ImportRow } from '@dental/domain/imports/rows';
import { hasEnded } from '@dental/domain/rules/leaving';
import { membersBy, type Stored } from '../../db/imports/records';
import { valuesOf, type Checking, type Pair } from './loader';

export type MemberPair = Pair<Partial<ImportRow<'members'>>, Stored<'members'>>;

/** For each id in the file: a holder's contract, null for a dependent, and undefined where a faulty cell hides it. */
export type HolderContracts = Map<string, string | null | undefined>;

/** A holder sees their dependents' records, so a wrong link would show one family to another. */
export async function checkHolders(
  pairs: MemberPair[],
  { db, faults, today }: Checking,
  inFile: HolderContracts,
) {
  const elsewhere = valuesOf(pairs, 'holderId').filter((id) => !inFile.has(id));
  const holders = (await membersBy(db, 'id', elsewhere)).filter(({ role }) => role === 'holder');
  const onRecord = new Map(holders.map(({ id, contractId }) => [id, contractId]));
  for (const { place, values, stored } of pairs) {
    const { holderId, contractId } = values;
    // Someone who has left stays where they were, wherever their former holder goes.
    const staysBehind =
      stored && stored.holderId === holderId && (values.isActive === false || hasEnded(values, today));
    if (!holderId || !contractId || staysBehind) continue;
    const theirs = inFile.has(holderId) ? inFile.get(holderId) : (onRecord.get(holderId) ?? null);
    if (theirs !== undefined && theirs !== contractId)
      faults.add(place, 'holderId', theirs ? 'holder.otherContract' : 'holder.unknown', holderId);
  }
}

/** A holder who changes contract, or becomes a dependent, must say where their present dependents go. */
export async function checkMoves(
  pairs: MemberPair[],
  { db, faults, today }: Checking,
  inFile: HolderContracts,
) {
  const moving = pairs.filter(
    ({ values: { role, contractId }, stored }) =>
      stored?.role === 'holder' && (role === 'dependent' || (contractId && contractId !== stored.contractId)),
  );
  const dependents = await membersBy(db, 'holderId', valuesOf(moving, 'id'));
  const leftBehind = dependents.filter(
    (dependent) => !inFile.has(dependent.id) && !hasEnded(dependent, today),
  );
  for (const { place, values } of moving) {
    if (!leftBehind.some(({ holderId }) => holderId === values.id)) continue;
    faults.add(place, values.role === 'dependent' ? 'role' : 'contractId', 'holder.leavesDependents');
  }
}
