import { expect, request, type APIResponse } from '@playwright/test';
import { tokenOf } from './keptSignIns';

export type SentFile = { name: string; mimeType: string; buffer: Buffer };

async function bodyOf(call: Promise<APIResponse>) {
  const response = await call;
  await expect(response).toBeOK();
  return response.status() === 204 ? undefined : response.json();
}

/** The API as one login. Its calls give the JSON answer and fail on a refusal; `raw` gives any response. */
export async function openApi(url: string, login: string) {
  const token = await tokenOf(url, login);
  const raw = await request.newContext({
    baseURL: url,
    extraHTTPHeaders: { authorization: `Bearer ${token}`, 'accept-language': 'en' },
  });
  return {
    token,
    raw,
    get: (path: string) => bodyOf(raw.get(path)),
    post: (path: string, data?: object) => bodyOf(raw.post(path, { data })),
    patch: (path: string, data?: object) => bodyOf(raw.patch(path, { data })),
    upload: (file: SentFile, path = '/uploads') => bodyOf(raw.post(path, { multipart: { file } })),
  };
}

export type ApiClient = Awaited<ReturnType<typeof openApi>>;
