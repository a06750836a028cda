import type { ProcedureTerms } from '@dental/domain/rules/benefits';
import { sql, type Placeholder } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepared, type Db } from '../database';
import { shownName } from '../members';
import { notifyingFamilies } from '../notifications';
import { asOneValue } from '../oneValue';
import { members } from '../schema/members';
import { contracts, plans } from '../schema/plans';
import { requests } from '../schema/requests';
import { sharedRead } from '../sharedRead';
import { memberUploader } from '../uploads';
import { usesOf } from '../usage';
import { holderOf, seenBy } from '../visibility';
import type { RequestRow } from './read';

// Filing is the hottest write, so it is two statements: one reads all that the rules need, one writes all.

const { placeholder } = sql;

const readFacts = sharedRead('filing_facts', (asked) =>
  asOneValue(
    {
      plan: asOneValue({
        name: plans.name,
        reimbursementCovered: plans.reimbursementCovered,
        capCentavos: plans.capCentavos,
      }),
      contract: asOneValue({ status: contracts.status }),
      member: asOneValue({
        validUntil: members.validUntil,
        coverageStart: members.coverageStart,
        endedOn: members.endedOn,
      }),
      filerName: shownName(alias(members, 'filer')),
      procedures: sql<ProcedureTerms[]>`(
        select coalesce(json_agg(json_build_object(
          'procedureCode', procedure_code, 'name', name, 'waitingDays', waiting_days, 'yearlyLimit', yearly_limit,
          'referenceValueBRL', reference_centavos / 100.0
        )), '[]')
        from coverage
        where plan_id = ${plans.id} and active and reimbursable and procedure_code = any(${asked.list('codes')})
      )`,
      ownUrls: sql<string[]>`array(
        select (select url from uploads where url = wanted and uploader = ${asked.text('uploader')})
        from unnest(${asked.list('urls')}) wanted
      )`,
      ...usesOf(members.id),
    },
    sql`from members
      join contracts on contracts.id = members.contract_id
      join plans on plans.id = contracts.plan_id
      join members filer on filer.id = ${asked.text('viewer')}
      where members.id = ${asked.text('memberId')} and ${seenBy(asked.text('viewer'), asked.text('memberId'))}`,
  ),
);

type Filing = { memberId: string; procedureCodes: string[]; attachmentUrls: string[] };

export const findFilingFacts = (
  db: Db,
  viewer: string,
  { memberId, procedureCodes, attachmentUrls }: Filing,
) =>
  readFacts(db, {
    viewer,
    uploader: memberUploader(viewer),
    memberId,
    codes: procedureCodes,
    urls: attachmentUrls,
  });

// prettier-ignore
const FILED_COLUMNS = [
  'id', 'fingerprint', 'memberId', 'filedBy', 'type', 'status', 'providerName', 'providerCro', 'providerTaxId',
  'procedureCodes', 'teeth', 'lines', 'terms', 'serviceDate', 'amountCentavos', 'estimatedCentavos', 'bank', 'pixKey',
  'pixKeyType', 'attachmentUrls', 'priorRequestId', 'history', 'dueDate', 'createdAt',
] as const;

type FiledColumn = (typeof FILED_COLUMNS)[number];
export type FiledRequest = Pick<RequestRow, FiledColumn>;

const nextProtocol = (prefix: string | Placeholder) =>
  sql`${prefix} || lpad(nextval('protocol_sequence')::text, 6, '0')`;

const insertStatement = prepared((db) => {
  const given = Object.fromEntries(FILED_COLUMNS.map((name) => [name, placeholder(name)])) as Record<
    FiledColumn,
    Placeholder
  >;
  const protocol = nextProtocol(placeholder('protocolPrefix'));
  const filed = db.$with('filed').as(
    db
      .insert(requests)
      .values({ ...given, protocol, holderId: holderOf(given.memberId) })
      .onConflictDoNothing({ target: requests.id })
      .returning({
        id: requests.id,
        memberId: requests.memberId,
        protocol: requests.protocol,
        urls: requests.attachmentUrls,
      }),
  );
  const attached = db.$with('attached', {}).as(sql`
    insert into attachments (url, request_id) select jsonb_array_elements_text(attachment_urls), id from filed`);
  const news = sql`
    select member_id, id::text as ref_id,
      jsonb_build_object('kind', 'request', 'status', 'submitted', 'protocol', protocol) as happening
    from filed`;
  const notified = notifyingFamilies(db, news, placeholder('createdAt'), placeholder('filedBy'));
  return db
    .with(filed, attached, notified)
    .select({ protocol: filed.protocol, readers: sql<string[]>`array(select reader from notified)` })
    .from(filed)
    .prepare('file_request');
});

const UNDECIDED = {
  version: 1,
  approvedCentavos: null,
  approvedOn: null,
  reason: null,
  paymentState: null,
  linkedRefundId: null,
  reanalysisOf: null,
  reanalyses: null,
  staffNotes: [],
};

/** Writes the request, its attachments and its notifications at once. Undefined when its id is taken. */
export async function insertRequest(db: Db, request: FiledRequest, protocolPrefix: string) {
  const [filed] = await insertStatement(db).execute({ protocolPrefix, ...request });
  return filed && { row: { protocol: filed.protocol, ...request, ...UNDECIDED }, readers: filed.readers };
}

/** A copy of the contested request, undecided and still without its first event. False when its id is taken. */
export async function insertReanalysis(
  tx: Db,
  contested: RequestRow,
  own: Partial<FiledRequest>,
  protocolPrefix: string,
) {
  const copy = { ...contested, ...UNDECIDED, version: 0, history: [], priorRequestId: null };
  const inserted = await tx
    .insert(requests)
    .values({
      ...copy,
      ...own,
      status: 'draft',
      reanalysisOf: contested.id,
      protocol: nextProtocol(protocolPrefix),
    })
    .onConflictDoNothing({ target: requests.id })
    .returning({ id: requests.id });
  return inserted.length > 0;
}
