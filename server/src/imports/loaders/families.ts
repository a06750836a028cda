import type { ImportRow } from '@dental/domain/imports/rows';
import { hasEnded } from '@dental/domain/rules/leaving';
import { groupContractsAmong, membersBy, type Stored } from '../../db/imports/records';
import { valuesOf, type Change, type Checking, type Pair, type Run } from './loader';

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

/**
 * On a group contract, dependents are covered through their holder. Those whom the file leaves out end no later than
 * the holder, and follow when a last day that they shared is corrected or taken back.
 */
export async function followingHolders(
  changes: Change<ImportRow<'members'>, Stored<'members'>>[],
  { db }: Run,
  inFile: HolderContracts,
) {
  const redated = changes.filter((change) => change.stored && 'endedOn' in change.changes);
  const dependents = await membersBy(db, 'holderId', valuesOf(redated, 'id'));
  if (!dependents.length) return [];
  const groups = await groupContractsAmong(db, valuesOf(redated, 'contractId'));
  const leftOut = dependents.filter(({ id, contractId }) => !inFile.has(id) && groups.includes(contractId));
  return redated.flatMap(({ place, values, stored, changes: { endedOn = null } }) =>
    leftOut
      .filter(({ holderId }) => holderId === values.id)
      .filter((own) => own.endedOn === stored?.endedOn || (endedOn && own.endedOn && own.endedOn > endedOn))
      .map((dependent) => ({ place, values: { ...dependent, endedOn, isActive: !endedOn } })),
  );
}
