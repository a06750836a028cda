import type { ImportRow } from '@dental/domain/imports/rows';
import { withoutNumberFormat } from '@dental/domain/imports/spellings';
import { addDays, type PlainDate } from '@dental/domain/input/dates';
import { formatCpf } from '@dental/domain/input/display';
import { cardKey } from '@dental/domain/rules/card';
import { hasEnded } from '@dental/domain/rules/leaving';
import { MAX_ROWS_NAMED } from '@dental/domain/wire/imports';
import { noteContactAddresses, noteUnsavedAddresses } from '../../db/codeAddresses';
import { membersBy, type Stored } from '../../db/imports/records';
import { memberRoom } from '../../platform/hub';
import { isChange } from '../changes';
import { ADDRESS_PARTS, settleAddress } from './address';
import {
  checkHolders,
  checkMoves,
  followingHolders,
  type HolderContracts,
  type MemberPair,
} from './families';
import { checkReferences, valuesOf, type Checking, type LoaderOf } from './loader';
import { uniqueKey } from './unique';

type Member = Stored<'members'>;

/** A spreadsheet that took the stored card for a number has not changed it. */
const cardOf = (given: string, stored: Member | undefined) =>
  stored?.cardNumber.replace(/^0+/, '') === withoutNumberFormat(given) ? stored.cardNumber : given;

/** A date wins. Without one, "cancelled" ends a member at once, and "active" takes back one who has left. */
function lastDayOf(
  { endedOn, isActive }: ImportRow<'members'>,
  stored: Member | undefined,
  today: PlainDate,
) {
  if (endedOn) return endedOn;
  const hasLeft = stored && hasEnded(stored, today);
  if (isActive === false) return hasLeft ? stored.endedOn : addDays(today, -1);
  return isActive && hasLeft ? null : endedOn;
}

/** The member's own e-mail stays, but the file's is theirs too, so whoever else has it shares it. */
const hasUnsavedEmail = ({ values: { email }, stored }: MemberPair) =>
  Boolean(email && stored?.editedFields.includes('email'));

/** A CPF opens an account, and a card's QR code holds nothing but its number, so each is one person's. */
function identityCheck(inFile: HolderContracts) {
  const [claimCpf, claimCard] = [uniqueKey('cpf'), uniqueKey('cardNumber')];
  return async (pairs: MemberPair[], { db, faults }: Checking) => {
    const changed = (field: 'cpf' | 'cardNumber') =>
      valuesOf(
        pairs.filter(({ values, stored }) => values[field] !== stored?.[field]),
        field,
      );
    const cpfOwners = new Map((await membersBy(db, 'cpf', changed('cpf'))).map(({ cpf, id }) => [cpf, id]));
    // Someone in the file claims a card in their own row, so two members can swap theirs.
    const cardOwners = new Map(
      (await membersBy(db, 'cardKey', changed('cardNumber').map(cardKey)))
        .filter(({ id }) => !inFile.has(id))
        .map(({ cardNumber, id }) => [cardKey(cardNumber), id]),
    );
    for (const { place, values, stored } of pairs) {
      const { id, cpf, cardNumber } = values;
      if (cpf && stored && stored.cpf !== cpf) faults.add(place, 'cpf', 'cpf.changed', formatCpf(cpf));
      else if (cpf) claimCpf(faults, { place, id, key: cpf, shown: formatCpf(cpf) }, cpfOwners.get(cpf));
      const key = cardNumber && cardKey(cardNumber);
      if (key) claimCard(faults, { place, id, key, shown: cardNumber }, cardOwners.get(key));
    }
  };
}

export function memberLoader(): LoaderOf<'members'> {
  const inFile: HolderContracts = new Map();
  const checkIdentities = identityCheck(inFile);
  return {
    note: ({ id, role, contractId }) => inFile.set(id, role === 'dependent' ? null : role && contractId),
    async check(pairs, run) {
      for (const { place, values } of pairs) {
        const { birthDate = '', endedOn } = values;
        if (birthDate > run.today) run.faults.add(place, 'birthDate', 'date.future');
        if (endedOn && endedOn < birthDate) run.faults.add(place, 'endedOn', 'date.beforeBirth');
      }
      await checkIdentities(pairs, run);
      await checkReferences(pairs, run, ['contractId', 'contracts', 'contract.unknown']);
      await checkHolders(pairs, run, inFile);
      await checkMoves(pairs, run, inFile);
    },
    ownFields: ({ editedFields }) =>
      ADDRESS_PARTS.some((part) => editedFields.includes(part))
        ? [...new Set([...editedFields, ...ADDRESS_PARTS])]
        : editedFields,
    toRecord(values, stored, { today, clearBlanks }) {
      const { isActive, ...fields } = values;
      return {
        ...fields,
        ...settleAddress(values, stored, clearBlanks).address,
        holderId: values.holderId ?? null,
        cardNumber: cardOf(values.cardNumber, stored),
        endedOn: lastDayOf(values, stored, today),
      };
    },
    impliedRows: (changes, run) => followingHolders(changes, run, inFile),
    goesFirst: ({ role }) => role === 'holder',
    tally({ values: { id, name }, changes: { endedOn } }, report) {
      if (!endedOn) return;
      report.ended = (report.ended ?? 0) + 1;
      if (report.ending.length < MAX_ROWS_NAMED) report.ending.push({ id, name, endedOn });
    },
    leavesTrace: hasUnsavedEmail,
    async afterSave(rows, { db }) {
      await noteUnsavedAddresses(
        db,
        rows.filter(hasUnsavedEmail).map(({ values }) => values),
      );
      const saved = rows.filter(isChange);
      const readdressed = saved.filter(({ changes }) => 'email' in changes || 'holderId' in changes);
      await noteContactAddresses(db, valuesOf(readdressed, 'id'));
      // A dependent's card shows their holder's name.
      const renamed = saved.filter(
        ({ stored, changes }) => stored && ('name' in changes || 'socialName' in changes),
      );
      const dependents = await membersBy(db, 'holderId', valuesOf(renamed, 'id'));
      const formerHolders = saved.flatMap(({ stored }) => stored?.holderId ?? []);
      return [
        valuesOf(saved, 'id'),
        valuesOf(saved, 'holderId'),
        formerHolders,
        dependents.map(({ id }) => id),
      ].flat();
    },
    announce: ({ hub }, memberIds) => hub.announce(memberIds.map(memberRoom), ['membership']),
  };
}
