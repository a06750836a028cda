import { OWN_ANSWER_HEADER } from '@dental/domain/rules/ownAnswers';
import { LANGUAGE_TAGS } from '@dental/domain/text/language';
import type { ErrorBody, Page } from '@dental/domain/wire/common';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS, SERVER_URL } from '@/constants/server';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { goOffline, useIsOffline, useTrouble } from '@/stores/connectivity';
import { currentAccount, setSession } from '@/stores/session';
import { ServerFailure } from './failure';

export const bearer = (token: string) => `Bearer ${token}`;

/** Sends the member's token, and rejects only with a `ServerFailure`. */
export const server = axios.create({
  baseURL: SERVER_URL,
  timeout: REQUEST_TIMEOUT_MS,
  headers: { 'Accept-Language': LANGUAGE_TAGS[LANGUAGE] },
});

server.interceptors.request.use(
  (request) => {
    const account = currentAccount();
    if (account) request.headers.Authorization ??= bearer(account.token);
    return request;
  },
  null,
  { synchronous: true },
);

const NO_BODY_NEEDED = [202, 204];

/** From our own server, and whole: axios hands over as text what it cannot parse, such as a body cut short. */
const isOurs = ({ headers, status, data }: AxiosResponse) =>
  OWN_ANSWER_HEADER in headers && (typeof data === 'object' || NO_BODY_NEEDED.includes(status));

server.interceptors.response.use(
  (response) => {
    if (!isOurs(response)) throw noAnswer('unavailable');
    useIsOffline.setState(false);
    return response;
  },
  (error: AxiosError<Partial<ErrorBody> | null>) => Promise.reject(failureOf(error)),
);

/** Whatever a gateway says in our server's place is no answer either. */
function noAnswer(code: 'unreachable' | 'timeout' | 'unavailable') {
  goOffline(code === 'unavailable' ? 'server' : 'connection');
  return new ServerFailure(null, { code, message: COMMON_WORDS[code] });
}

function failureOf({ code, config, response }: AxiosError<Partial<ErrorBody> | null>) {
  if (code === 'ERR_CANCELED') {
    return new ServerFailure(null, { code: 'cancelled', message: COMMON_WORDS.unexpected });
  }
  if (!response) return noAnswer(code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  if (!isOurs(response)) return noAnswer('unavailable');
  const { status, data } = response;
  const failure = new ServerFailure(status, {
    code: data?.code ?? 'unexpected',
    message: data?.message ?? COMMON_WORDS.unexpected,
    fields: data?.fields,
  });
  if (failure.isTemporary)
    useTrouble.setState(status === 429 ? 'limit' : status >= 500 ? 'server' : 'connection');
  useIsOffline.setState(false);
  const account = currentAccount();
  // A late answer to an earlier sign-in must not end this one.
  if (status === 401 && account && config?.headers.Authorization === bearer(account.token)) {
    setSession({ status: 'signedOut', wasRevoked: true });
  }
  return failure;
}

export const read = async <Body>(path: string, params?: object) =>
  (await server.get<Body>(path, { params })).data;

/** The items of a list that comes in one page. */
export const readItems = async <Item>(path: string) => (await read<Page<Item>>(path)).items;

export const memberPath = (memberId: string) => `/members/${encodeURIComponent(memberId)}`;
