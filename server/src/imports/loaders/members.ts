import type { ImportRow } from '@dental/domain/imports/rows';
import { dayOf } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import { members } from '../../db/schema/members';
import { contracts } from '../../db/schema/plans';
import { isAmong } from '../records';
import { checkReferences, idsOf, membersAndHolders, type Loader, type Pair, type Checking } from './loader';
import { uniqueKey } from './unique';

type Values = ImportRow<'members'>;
type Stored = typeof members.$inferSelect;
/** Each holder's contract, by the holder's id. */
type HolderContracts = Map<string, string>;

function membersBy({ db }: Checking, field: 'id' | 'cpf' | 'holderId', wanted: string[]) {
  const { id, cpf, role, holderId, contractId } = members;
  return db
    .select({ id, cpf, role, holderId, contractId })
    .from(members)
    .where(isAmong(members[field], wanted));
}

/** A holder sees their dependents' records, so a wrong link would show one family to another. */
async function checkHolders(pairs: Pair<Values, Stored>[], run: Checking, holdersInFile: HolderContracts) {
  const { idsInFile, faults } = run;
  const elsewhere = pairs.flatMap(({ values: { holderId } }) =>
    holderId && !idsInFile.has(holderId) ? holderId : [],
  );
  const onRecord = (await membersBy(run, 'id', elsewhere)).filter(({ role }) => role === 'holder');
  const holdersOnRecord = new Map(onRecord.map(({ id, contractId }) => [id, contractId]));
  for (const {
    row,
    values: { holderId, contractId },
  } of pairs) {
    if (!holderId) continue;
    const theirs = holdersInFile.get(holderId) ?? holdersOnRecord.get(holderId);
    if (theirs !== contractId)
      faults.add(row, 'holderId', theirs ? 'holder.otherContract' : 'holder.unknown', holderId);
  }

  const moving = pairs.filter(
    ({ values, stored }) =>
      stored?.role === 'holder' && (values.role !== 'holder' || values.contractId !== stored.contractId),
  );
  const leftBehind = (await membersBy(run, 'holderId', idsOf(moving))).filter(({ id }) => !idsInFile.has(id));
  for (const { row, values } of moving) {
    if (!leftBehind.some(({ holderId }) => holderId === values.id)) continue;
    faults.add(row, values.role === 'holder' ? 'contractId' : 'role', 'holder.leavesDependents');
  }
}

function toRecord(values: Values, stored: Stored | undefined): Partial<Stored> {
  if (!stored) return values;
  const edited = Object.entries(stored).filter(
    ([field]) => stored.editedFields.includes(field) && values[field as keyof Values] !== undefined,
  );
  const lostItsZeros = stored.cardNumber.replace(/^0+/, '') === values.cardNumber;
  return { ...values, ...Object.fromEntries(edited), ...(lostItsZeros && { cardNumber: stored.cardNumber }) };
}

export function memberLoader(): Loader<Values, typeof members> {
  const claimCpf = uniqueKey('cpf');
  const holdersInFile: HolderContracts = new Map();
  return {
    table: members,
    fixedColumns: ['cpf'],
    note({ id, role, contractId }) {
      if (role === 'holder') holdersInFile.set(id, contractId);
    },
    async check(pairs, run) {
      const { faults, now } = run;
      const newCpfs = pairs.flatMap(({ values, stored }) => (stored ? [] : values.cpf));
      const owners = new Map((await membersBy(run, 'cpf', newCpfs)).map(({ cpf, id }) => [cpf, id]));
      const today = dayOf(now);
      for (const { row, values, stored } of pairs) {
        const { id, cpf } = values;
        if (stored && stored.cpf !== cpf) faults.add(row, 'cpf', 'cpf.changed', formatCpf(cpf));
        else claimCpf(faults, { row, id, key: cpf, shown: formatCpf(cpf) }, owners.get(cpf));
        if (values.birthDate > today) faults.add(row, 'birthDate', 'date.future');
      }
      await checkReferences(pairs, run, ['contractId', contracts, 'contract.unknown']);
      await checkHolders(pairs, run, holdersInFile);
    },
    toRecord,
    goesFirst: ({ role }) => role === 'holder',
    async afterSave(pairs, { db }) {
      const ids = idsOf(pairs);
      const formerHolders = pairs.flatMap(({ stored }) => stored?.holderId ?? []);
      return [
        ...formerHolders,
        ...(await membersAndHolders(db, isAmong(members.id, ids), isAmong(members.holderId, ids))),
      ];
    },
    subjects: ['membership'],
  };
}
