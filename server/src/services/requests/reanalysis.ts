import { addBusinessDays } from '@dental/domain/input/businessDays';
import { dayOf } from '@dental/domain/input/dates';
import { canAskReanalysis, liveReanalysis, withheldCentavos } from '@dental/domain/rules/requestActions';
import type { NewReanalysis } from '@dental/domain/wire/requests';
import type { Db } from '../../db/database';
import { attachFiles } from '../../db/requests/events';
import { insertReanalysis } from '../../db/requests/filing';
import { findRequest, toRequest, type RequestRow } from '../../db/requests/read';
import { EVERYONE } from '../../db/visibility';
import { found } from '../../platform/refusal';
import type { Context } from '../context';
import { recordAnswer, requireFiler, withOwnFiles } from './answering';
import { assess, keptEstimate } from './assessing';
import { changeRequest, hashOf, unchanged } from './changing';
import { protocolPrefix } from './filing';
import { idReused, nothingToContest, reanalysisUnderWay } from './refusals';

async function fileReanalysis(
  context: Context,
  tx: Db,
  contested: RequestRow,
  { id, statement, attachmentUrls: roundUrls = [], fingerprint }: NewReanalysis & { fingerprint: string },
) {
  const { filedBy } = contested;
  const request = toRequest(contested, filedBy);
  if (liveReanalysis(request)) throw reanalysisUnderWay();
  if (!canAskReanalysis(request, filedBy)) throw nothingToContest();

  const { config, now } = context;
  const today = dayOf(now());
  const own = {
    id,
    fingerprint,
    amountCentavos: withheldCentavos(request),
    attachmentUrls: await withOwnFiles(tx, filedBy, contested, roundUrls),
    dueDate: addBusinessDays(today, config.reanalysisDeadlineDays),
    createdAt: now().toISOString(),
  };
  const { estimate } = await assess(tx, { ...contested, ...own, reanalysisOf: contested.id }, today);
  const filed = { ...own, ...keptEstimate(estimate) };
  if (!(await insertReanalysis(tx, contested, filed, protocolPrefix(config, today)))) throw idReused();
  await attachFiles(tx, id, own.attachmentUrls);
  return recordAnswer(context, tx, filedBy, id, { status: 'submitted', statement, roundUrls });
}

/** Files a request for the difference. Contesting a reanalysis contests the request that it was about. */
export async function askReanalysis(context: Context, viewer: string, id: string, asked: NewReanalysis) {
  let isNew = false;
  const request = await changeRequest(context, viewer, id, async (tx, named) => {
    requireFiler(named, viewer);
    const contested = named.reanalysisOf ? found(await findRequest(tx, viewer, named.reanalysisOf)) : named;
    const fingerprint = hashOf([contested.id, asked.statement, asked.attachmentUrls ?? []]);
    const first = await findRequest(tx, EVERYONE, asked.id);
    if (first && first.fingerprint !== fingerprint) throw idReused();
    isNew = !first;
    return first ? unchanged(first) : fileReanalysis(context, tx, contested, { ...asked, fingerprint });
  });
  return { isNew, request };
}
