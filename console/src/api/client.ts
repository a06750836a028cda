import { LANGUAGE_TAGS } from '@dental/domain/text/language';
import type { ErrorBody } from '@dental/domain/wire/common';
import axios, { type AxiosError } from 'axios';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { currentToken, expireSession } from '@/stores/session';

export const TIMEOUT_MS = 15_000;
export const FILE_TIMEOUT_MS = 120_000;
const ACTION_TRIES = 2;
const BEARER = 'Bearer ';

/** Any failed call. `message` is fit to show, and `status` is null when no answer came. */
class CallFailure extends Error {
  constructor(
    readonly status: number | null,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export const hasStatus = (error: unknown, status: number): error is CallFailure =>
  error instanceof CallFailure && error.status === status;

/** Calls the routes under `/staff` with the agent's token, and rejects only with a `CallFailure`. */
export const staffApi = axios.create({
  baseURL: '/staff',
  timeout: TIMEOUT_MS,
  headers: { 'Accept-Language': LANGUAGE_TAGS[LANGUAGE] },
});

staffApi.interceptors.request.use(
  (request) => {
    const token = currentToken();
    if (token) request.headers.Authorization = BEARER + token;
    return request;
  },
  null,
  { synchronous: true },
);

staffApi.interceptors.response.use(
  null,
  async ({ response, config }: AxiosError<ErrorBody | Blob | null>) => {
    if (!response) throw new CallFailure(null, { code: 'unreachable', message: COMMON_WORDS.unreachable });
    const { status, data } = response;
    if (status === 401) expireSession(String(config?.headers.Authorization).slice(BEARER.length));
    const body = data instanceof Blob ? await new Response(data).json().catch(() => null) : data;
    throw new CallFailure(
      status,
      body?.code ? body : { code: 'unexpected', message: COMMON_WORDS.unexpected },
    );
  },
);

export const get = async <Body>(path: string, params?: object) =>
  (await staffApi.get<Body>(path, { params })).data;

export const post = async <Body>(path: string, body?: object) => (await staffApi.post<Body>(path, body)).data;

/** A gateway's error does not say whether the server acted. */
const isUnanswered = (error: unknown) => error instanceof CallFailure && (error.status ?? 502) >= 502;

let lastAction = { call: '', id: '' };

/** The same action goes under the same id, so asking again after a lost reply learns that it was saved. */
export async function postOnce<Body>(path: string, body: object) {
  const call = JSON.stringify([path, body]);
  if (call !== lastAction.call) lastAction = { call, id: crypto.randomUUID() };
  const action = { ...body, id: lastAction.id };
  for (let tries = 0; tries < ACTION_TRIES; tries++) {
    try {
      return await post<Body>(path, action);
    } catch (error) {
      if (!isUnanswered(error)) throw error;
    }
  }
  throw new CallFailure(null, { code: 'in_doubt', message: COMMON_WORDS.inDoubt });
}

export const getFile = async (path: string) =>
  (await staffApi.get<Blob>(path, { responseType: 'blob', timeout: FILE_TIMEOUT_MS })).data;
