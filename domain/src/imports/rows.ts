import { z } from 'zod';
import { parseCro } from '../input/identifiers';
import type { ProblemKey } from '../text/problems';
import { email, recordId as id, state, text } from '../wire/fields';
import type { ImportKind } from '../wire/imports';
import * as cell from './cells';
import type { ImportProblem } from './problems';

// One row of each kind of file. In an optional column a blank cell is null, which clears the stored value,
// and an absent column is undefined, which leaves it.

const refuse = (context: z.RefinementCtx, field: string, message: ImportProblem | ProblemKey) =>
  context.addIssue({ code: 'custom', path: [field], message });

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

const members = z
  .object({
    id,
    cpf: cell.cpf,
    name,
    birthDate: cell.day,
    role: cell.oneOf({ holder: ['titular', 't'], dependent: ['dependente', 'd'] }, 'role.invalid'),
    holderId: id.nullish(),
    contractId: id,
    cardNumber: cell.cardNumber,
    validUntil: cell.day,
    coverageStart: cell.day.nullish(),
    socialName: name.nullish(),
    cns: cell.cns.nullish(),
    ...address,
    email: email.nullish(),
    mobile: cell.mobile.nullish(),
  })
  .transform((row, context) => {
    // Many systems give a holder their own id here.
    const holderId = row.holderId === row.id ? null : (row.holderId ?? null);
    if (row.role === 'dependent' && !holderId) refuse(context, 'holderId', 'holder.required');
    if (row.role === 'holder' && holderId) refuse(context, 'holderId', 'holder.needless');
    return { ...row, holderId };
  });

const providers = z
  .object({
    id,
    type: cell.oneOf(
      { dentist: ['dentista', 'cirurgião-dentista', 'cirurgiã-dentista'], clinic: ['clínica'] },
      'providerType.invalid',
    ),
    name,
    cro: text(40).nullish(),
    specialties: cell.names.optional(),
    ...address,
    lat: cell.latitude.nullish(),
    lng: cell.longitude.nullish(),
    phone: cell.businessPhone.nullish(),
    active: cell.yesNo.nullish(),
  })
  .transform((row, context) => {
    if (typeof row.lat !== typeof row.lng) refuse(context, row.lat ? 'lng' : 'lat', 'position.incomplete');
    // A list of one state's dentists often gives the number alone.
    const cro = row.cro && (parseCro(row.cro) ?? parseCro(`${row.uf ?? ''} ${row.cro}`));
    if (row.cro && !cro) refuse(context, 'cro', 'cro.invalid');
    return { ...row, cro };
  });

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
    updatedAt: row.updatedAt ?? row.startedAt,
  }));

const glossary = z.object({ id, term: text(100), definition: text(2000), related: cell.names.optional() });

export const ROW_SCHEMAS = { plans, coverage, contracts, members, providers, treatments, glossary };

type Schemas = typeof ROW_SCHEMAS;

/** Amounts are in centavos. */
export type ImportRow<Kind extends ImportKind> = z.output<Schemas[Kind]>;
export type ImportField<Kind extends ImportKind> = keyof z.input<Schemas[Kind]>;
