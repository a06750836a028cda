import { LANGUAGE_TAGS } from '@dental/domain/text/language';
import type { ErrorBody, Page } from '@dental/domain/wire/common';
import axios, { type AxiosError } from 'axios';
import { REQUEST_TIMEOUT_MS, SERVER_URL } from '@/constants/server';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { useIsOffline } from '@/stores/connectivity';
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

server.interceptors.response.use(
  (response) => {
    useIsOffline.setState(false);
    return response;
  },
  (error: AxiosError<Partial<ErrorBody> | null>) => Promise.reject(failureOf(error)),
);

function failureOf({ code, config, response }: AxiosError<Partial<ErrorBody> | null>) {
  if (code === 'ERR_CANCELED') {
    return new ServerFailure(null, { code: 'cancelled', message: COMMON_WORDS.unexpected });
  }
  // A gateway's error is no answer from our server.
  if (!response || (response.status >= 502 && !response.data?.code)) {
    useIsOffline.setState(true);
    const cause = code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    return new ServerFailure(null, { code: cause, message: COMMON_WORDS[cause] });
  }
  useIsOffline.setState(false);
  const account = currentAccount();
  // A late answer to an earlier sign-in must not end this one.
  if (response.status === 401 && account && config?.headers.Authorization === bearer(account.token)) {
    setSession({ status: 'signedOut', wasRevoked: true });
  }
  return new ServerFailure(response.status, {
    code: response.data?.code ?? 'unexpected',
    message: response.data?.message ?? COMMON_WORDS.unexpected,
    fields: response.data?.fields,
  });
}

export const read = async <Body>(path: string, params?: object) =>
  (await server.get<Body>(path, { params })).data;

/** The items of a list that comes in one page. */
export const readItems = async <Item>(path: string) => (await read<Page<Item>>(path)).items;

export const memberPath = (memberId: string) => `/members/${encodeURIComponent(memberId)}`;
