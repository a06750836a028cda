import { formatCpf } from '@dental/domain/input/display';
import { isSameCro } from '@dental/domain/input/identifiers';
import { toReais } from '@dental/domain/input/money';
import { agreed } from '@dental/domain/receipts/layout';
import type { ReceiptCheck } from '@dental/domain/wire/receipts';
import type { Db } from '../../db/database';
import { findMemberFile } from '../../db/members';
import type { Reading } from '../../db/receipts';
import type { RequestRow } from '../../db/requests/read';
import { EVERYONE } from '../../db/visibility';
import type { Context } from '../context';
import { faultsOf } from './forMember';
import { readingsOf } from './readings';

type Disagreement = ReceiptCheck['disagreements'][number];

/** A request may hold several receipts, so a field disagrees only when none of those that give it agrees. */
function otherValues(request: RequestRow, readings: Reading[]) {
  return (['serviceDate', 'providerTaxId', 'providerCro'] as const).flatMap((field): Disagreement[] => {
    const declared = request[field];
    const agrees = field === 'providerCro' ? isSameCro : Object.is;
    const said = readings.flatMap(({ url, [field]: read }) => (read ? [{ field, url, read }] : []));
    return declared && !said.some(({ read }) => agrees(read, declared)) ? said : [];
  });
}

function otherAmounts({ amountCentavos: asked }: RequestRow, readings: Reading[]): Disagreement[] {
  const amounts = readings.flatMap(({ url, amountCentavos }) =>
    amountCentavos ? [{ url, amountCentavos }] : [],
  );
  const sum = amounts.reduce((total, { amountCentavos }) => total + amountCentavos, 0);
  if (sum === asked || amounts.some(({ amountCentavos }) => amountCentavos === asked)) return [];
  return amounts.map(({ url, amountCentavos }) => ({
    field: 'amountBRL',
    url,
    read: toReais(amountCentavos),
  }));
}

/** Only a patient who is named as one counts: a parent's name on a child's invoice is no disagreement. */
async function otherPatients(db: Db, request: RequestRow, readings: Reading[]) {
  if (readings.some(({ patientIds }) => patientIds.includes(request.memberId))) return [];
  const disagreements: Disagreement[] = [];
  for (const {
    url,
    patientIds: [patientId],
    strangerCpf,
  } of readings) {
    const relative = patientId ? (await findMemberFile(db, EVERYONE, patientId))?.member : undefined;
    const read = relative?.socialName ?? relative?.name ?? (strangerCpf && formatCpf(strangerCpf));
    if (read) disagreements.push({ field: 'memberId', url, read });
  }
  return disagreements;
}

/** Holds a request against its files. Those that the member's app never had read are read now. */
export async function checkReceipts(context: Context, request: RequestRow): Promise<ReceiptCheck> {
  const { readings, isReading } = await readingsOf(context, request.filedBy, request.attachmentUrls);
  const valid = readings.filter(({ isCancelled }) => !isCancelled);
  return {
    isReading,
    disagreements: [
      ...otherAmounts(request, valid),
      ...otherValues(request, valid),
      ...(await otherPatients(context.db, request, valid)),
    ],
    faults: readings.flatMap((reading) => faultsOf(reading).map((kind) => ({ kind, url: reading.url }))),
    providerTaxId: agreed(valid.flatMap(({ providerTaxId }) => providerTaxId ?? [])),
  };
}
