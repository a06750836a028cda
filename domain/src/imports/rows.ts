import { z } from 'zod';
import { parseCro } from '../input/identifiers';
import type { ProblemKey } from '../text/problems';
import { email, recordId as id, state, text } from '../wire/fields';
import type { ImportKind } from '../wire/imports';
import * as cell from './cells';
import type { ImportProblem } from './problems';

// One row of each kind of file. In an optional column a blank cell is null, and an absent column is undefined.

/** For a rule across cells. It is checked even when another cell is wrong, so that one answer names both. */
const blaming = (field: string, message: ImportProblem | ProblemKey) => ({
  path: [field],
  message,
  when: () => true,
});

const name = text(200);

const address = {
  cep: cell.cep.nullish(),
  street: text(200).nullish(),
  number: cell.numbering(20).nullish(),
  complement: text(100).nullish(),
  district: text(100).nullish(),
  city: text(100).nullish(),
  uf: state.nullish(),
};

const plans = z.object({
  id,
  name,
  reimbursementCovered: cell.yesNo,
  reimbursementCapBRL: cell.centavos.nullish(),
  ansProductNumber: cell.numbering(40).nullish(),
  coverageArea: text(200).nullish(),
});

const coverage = z.object({
  id,
  planId: id,
  procedureCode: cell.procedureCode,
  name: text(300),
  category: text(100),
  waitingDays: cell.count,
  yearlyLimit: cell.count.nullish(),
  reimbursable: cell.yesNo,
  referenceValueBRL: cell.centavos.nullish(),
  active: cell.isActive.nullish(),
});

const contracts = z.object({
  id,
  segment: cell.oneOf(
    {
      group: ['collective', 'coletivo', 'empresarial', 'coletivo empresarial', 'coletivo por adesão'],
      individual: ['familiar', 'individual familiar', 'individual ou familiar'],
    },
    'segment.invalid',
  ),
  planId: id,
  companyName: name.nullish(),
  status: cell.oneOf(
    { active: ['ativo'], suspended: ['suspenso'], cancelled: ['canceled', 'cancelado'] },
    'contractStatus.invalid',
  ),
  number: cell.numbering(40).nullish(),
});

/** Many systems give a holder their own id here. */
const holderOf = (row: { id: string; holderId?: string | null }) =>
  row.holderId === row.id ? null : (row.holderId ?? null);

const members = z
  .object({
    id,
    cpf: cell.cpf,
    name: cell.personName,
    birthDate: cell.birthDay,
    role: cell.oneOf({ holder: ['titular', 't'], dependent: ['dependente', 'd'] }, 'role.invalid'),
    holderId: id.nullish(),
    contractId: id,
    cardNumber: cell.cardNumber,
    validUntil: cell.day,
    coverageStart: cell.day.nullish(),
    socialName: cell.socialName.nullish(),
    cns: cell.cns.nullish(),
    ...address,
    email: email.nullish(),
    mobile: cell.mobile.nullish(),
    endedOn: cell.lastDay.nullish(),
    status: cell.isActive.nullish(),
  })
  .refine((row) => row.role !== 'dependent' || holderOf(row), blaming('holderId', 'holder.required'))
  .refine((row) => row.role !== 'holder' || !holderOf(row), blaming('holderId', 'holder.needless'))
  .transform(({ status, ...row }) => ({ ...row, holderId: holderOf(row), isActive: status }));

/** A list of one state's dentists often gives the number alone. */
const croOf = ({ cro, uf }: { cro?: string | null; uf?: string | null }) =>
  cro && (parseCro(cro) ?? parseCro(`${uf ?? ''} ${cro}`));

const providers = z
  .object({
    id,
    type: cell.oneOf(
      { dentist: ['dentista', 'cirurgião-dentista', 'cirurgiã-dentista'], clinic: ['clínica'] },
      'providerType.invalid',
    ),
    name,
    cro: cell.numbering(40).nullish(),
    specialties: cell.names.nullish(),
    ...address,
    lat: cell.latitude.nullish(),
    lng: cell.longitude.nullish(),
    phone: cell.businessPhone.nullish(),
    active: cell.isActive.nullish(),
  })
  .refine((row) => row.lat != null || row.lng == null, blaming('lat', 'position.incomplete'))
  .refine((row) => row.lng != null || row.lat == null, blaming('lng', 'position.incomplete'))
  .refine((row) => !row.cro || croOf(row), blaming('cro', 'cro.invalid'))
  .transform((row) => ({ ...row, cro: croOf(row) }));

const treatments = z
  .object({
    id,
    memberId: id,
    providerId: id,
    procedures: cell.procedures,
    status: cell.treatmentStatus,
    startedAt: cell.moment,
    updatedAt: cell.moment.nullish(),
  })
  .transform((row) => ({
    ...row,
    procedures: row.procedures.map((done) => ({ ...done, status: done.status ?? row.status })),
  }));

const glossary = z.object({ id, term: text(100), definition: text(2000), related: cell.names.nullish() });

export const ROW_SCHEMAS = { plans, coverage, contracts, members, providers, treatments, glossary };

/** Each column's own schema, without the rules across cells. */
export function cellSchemasOf(kind: ImportKind): Record<string, z.ZodType> {
  const schema = ROW_SCHEMAS[kind];
  return ('shape' in schema ? schema : schema.in).shape;
}

type Schemas = typeof ROW_SCHEMAS;

/** Amounts are in centavos. */
export type ImportRow<Kind extends ImportKind> = z.output<Schemas[Kind]>;
export type ImportField<Kind extends ImportKind> = keyof z.input<Schemas[Kind]>;
