import type { ProcedureTerms } from '@dental/domain/rules/benefits';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { prepared, unseenList, type Db } from '../database';
import { shownName } from '../members';
import { notifyingFamilies } from '../notifications';
import { members } from '../schema/members';
import { contracts, plans } from '../schema/plans';
import { requests } from '../schema/requests';
import { memberUploader } from '../uploads';
import { USE_COLUMNS } from '../usage';
import { holderOf, seenBy } from '../visibility';
import type { RequestRow } from './read';

// Filing is the hottest write, so it is two statements: one reads all that the rules need, one writes all.

const { placeholder } = sql;

const factsStatement = prepared((db) => {
  const filer = alias(members, 'filer');
  return db
    .select({
      plan: {
        name: plans.name,
        reimbursementCovered: plans.reimbursementCovered,
        capCentavos: plans.capCentavos,
      },
      contract: { status: contracts.status },
      member: {
        validUntil: members.validUntil,
        coverageStart: members.coverageStart,
        endedOn: members.endedOn,
      },
      filerName: shownName(filer),
      procedures: sql<ProcedureTerms[]>`(
        select coalesce(json_agg(json_build_object(
          'procedureCode', procedure_code, 'name', name, 'waitingDays', waiting_days, 'yearlyLimit', yearly_limit,
          'referenceValueBRL', reference_centavos / 100.0
        )), '[]')
        from coverage
        where plan_id = ${plans.id} and active and reimbursable and procedure_code = any(${unseenList('codes')})
      )`,
      ownUrls: sql<string[]>`array(
        select (select url from uploads where url = wanted and uploader = ${placeholder('uploader')})
        from unnest(${unseenList('urls')}) wanted
      )`,
      ...USE_COLUMNS,
    })
    .from(members)
    .innerJoin(contracts, eq(contracts.id, members.contractId))
    .innerJoin(plans, eq(plans.id, contracts.planId))
    .innerJoin(filer, eq(filer.id, placeholder('viewer')))
    .where(
      and(eq(members.id, placeholder('memberId')), seenBy(placeholder('viewer'), placeholder('memberId'))),
    )
    .prepare('filing_facts');
});

type Filing = { memberId: string; procedureCodes: string[]; attachmentUrls: string[] };

export async function findFilingFacts(
  db: Db,
  viewer: string,
  { memberId, procedureCodes, attachmentUrls }: Filing,
) {
  const uploader = memberUploader(viewer);
  const rows = await factsStatement(db).execute({
    viewer,
    uploader,
    memberId,
    codes: procedureCodes,
    urls: attachmentUrls,
  });
  return rows[0];
}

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
