import type { ImportRow } from '@dental/domain/imports/rows';
import { dayOf } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import { members } from '../../db/schema/members';
import { contracts } from '../../db/schema/plans';
import { isAmong } from '../batches';
import { checkReferences, idsOf, membersAndHolders, type Loader, type Pair, type Run } from './loader';
import { uniqueKey } from './unique';

type Values = ImportRow<'members'>;
type Stored = typeof members.$inferSelect;

function membersBy({ tx }: Run<Values>, field: 'id' | 'cpf' | 'holderId', wanted: string[]) {
  const { id, cpf, role, holderId, contractId } = members;
  return tx
    .select({ id, cpf, role, holderId, contractId })
    .from(members)
    .where(isAmong(members[field], wanted));
}

/** A holder sees their dependents' records, so a wrong link would show one family to another. */
async function checkHolders(pairs: Pair<Values, Stored>[], run: Run<Values>) {
  const { file, faults } = run;
  const elsewhere = pairs.flatMap(({ values: { holderId } }) =>
    holderId && !file.has(holderId) ? holderId : [],
  );
  const onRecord = new Map((await membersBy(run, 'id', elsewhere)).map((holder) => [holder.id, holder]));
  for (const { row, values } of pairs) {
    if (!values.holderId) continue;
    const holder = file.get(values.holderId)?.values ?? onRecord.get(values.holderId);
    if (holder?.role !== 'holder') faults.add(row, 'holderId', 'holder.unknown', values.holderId);
    else if (holder.contractId !== values.contractId)
      faults.add(row, 'holderId', 'holder.otherContract', holder.id);
  }

  const moving = pairs.filter(
    ({ values, stored }) =>
      stored?.role === 'holder' && (values.role !== 'holder' || values.contractId !== stored.contractId),
  );
  const leftBehind = (await membersBy(run, 'holderId', idsOf(moving))).filter(({ id }) => !file.has(id));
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
  return {
    table: members,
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
      await checkHolders(pairs, run);
    },
    toRecord,
    goesFirst: ({ role }) => role === 'holder',
    async afterSave(pairs, { tx }) {
      const ids = idsOf(pairs);
      const formerHolders = pairs.flatMap(({ stored }) => stored?.holderId ?? []);
      return [
        ...formerHolders,
        ...(await membersAndHolders(tx, isAmong(members.id, ids), isAmong(members.holderId, ids))),
      ];
    },
    subjects: ['membership'],
  };
}
