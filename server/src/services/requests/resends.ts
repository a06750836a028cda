import { isDeepStrictEqual } from 'node:util';
import { isSameCro } from '@dental/domain/input/identifiers';
import { toCentavos } from '@dental/domain/input/money';
import { parsePixKey } from '@dental/domain/input/payout';
import { linesOf } from '@dental/domain/rules/lines';
import { isSameDestination } from '@dental/domain/rules/payout';
import { uuidParams } from '@dental/domain/wire/common';
import { resentRequest, type NewRequest } from '@dental/domain/wire/requests';
import { findRequest, toRequest, type RequestRow } from '../../db/requests/read';
import { EVERYONE } from '../../db/visibility';
import type { Context } from '../context';
import { hashOf } from './changing';
import { idReused } from './refusals';

// Tells a request that is sent again from other content under its id.

/** Its hash is stored, so it must never change: the order is fixed here, and an absent field hashes as null. */
export function contentOf(viewer: string, request: NewRequest) {
  const content = {
    memberId: request.memberId,
    filedBy: viewer,
    type: request.type,
    providerName: request.providerName,
    providerCro: request.providerCro,
    providerTaxId: request.providerTaxId ?? null,
    procedureCodes: request.procedureCodes,
    teeth: request.teeth ?? [],
    serviceDate: request.serviceDate ?? null,
    amountCentavos: toCentavos(request.amountBRL),
    bank: request.bank ?? null,
    pixKey: request.pixKey ?? null,
    pixKeyType: request.pixKeyType ?? null,
    attachmentUrls: request.attachmentUrls,
    priorRequestId: request.priorRequestId ?? null,
  };
  const paired = linesOf(content.procedureCodes, content.teeth);
  const lines = request.lines?.map(({ procedureCode, tooth = null }) => ({ procedureCode, tooth })) ?? paired;
  // Lines count only where they say more than the two lists, so either spelling of a request is its resend.
  const fingerprint = hashOf(isDeepStrictEqual(lines, paired) ? content : { ...content, lines });
  return { fingerprint, lines, ...content };
}

/** The hash is of stored forms, and an earlier release may have stored the same text in another. */
function spelledAs({ providerCro, bank, pixKey, pixKeyType }: RequestRow, sent: NewRequest): NewRequest {
  const keyType = sent.pixKeyType ?? pixKeyType;
  const sentKey = sent.pixKey && keyType && parsePixKey(keyType, sent.pixKey);
  const payout = {
    bank: bank ?? undefined,
    pixKey: pixKey ?? undefined,
    pixKeyType: pixKeyType ?? undefined,
  };
  const isItsPayout =
    isSameDestination({ ...sent, pixKey: sentKey }, payout) && sent.bank?.accountType === bank?.accountType;
  return {
    ...sent,
    ...(isSameCro(sent.providerCro, providerCro) && { providerCro }),
    ...(isItsPayout && payout),
  };
}

/** The request that a body, valid today or not, has already filed. Undefined when its id is free. */
export async function findFirstSent({ db }: Context, viewer: string, body: unknown) {
  const id = uuidParams.safeParse(body).data?.id;
  const first = id && (await findRequest(db, EVERYONE, id));
  if (!first) return undefined;
  const sent = resentRequest.safeParse(body).data;
  const spellings = sent ? [sent, spelledAs(first, sent)] : [];
  if (!spellings.some((each) => contentOf(viewer, each).fingerprint === first.fingerprint)) throw idReused();
  return toRequest(first, viewer);
}
