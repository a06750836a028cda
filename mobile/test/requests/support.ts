import { randomUUID } from 'node:crypto';
import { AxiosError, CanceledError } from 'axios';
import { File, Paths } from 'expo-file-system';
import { server } from '@/api/client';
import { KEYS } from '@/api/keys';
import { keyValue } from '@/device/keyValue';
import { startAccountWork } from '@/services/accountWork';
import { serverData } from '@/services/serverData';
import { useIsOffline } from '@/stores/connectivity';
import { useDraftsStore } from '@/stores/drafts/store';
import { setSession } from '@/stores/session';
import { changesFrom, ownAnswer } from '../support/answers';
import { holder, membership } from '../support/family';

// These tests are about the phone's own paths, so the server's answers are scripted. e2e/ meets the real one.

const PROCEDURE = {
  id: '1',
  procedureCode: '85100196',
  name: 'Restauração em resina',
  category: 'Dentística',
  waitingDays: 0,
  yearlyLimit: null,
  reimbursable: true,
  referenceValueBRL: 80,
};

export const REQUEST = {
  id: 'request',
  protocol: '00000020270201000001',
  version: 1,
  memberId: holder.id,
  filedBy: holder.id,
  type: 'refund',
  status: 'submitted',
  providerName: 'Clínica Exemplo',
  providerCro: 'CRO-SP 1',
  procedureCodes: [PROCEDURE.procedureCode],
  lines: [
    {
      procedureCode: PROCEDURE.procedureCode,
      tooth: null,
      name: PROCEDURE.name,
      estimatedBRL: 80,
      approvedBRL: null,
    },
  ],
  teeth: [],
  reanalyses: [],
  amountBRL: 100,
  estimatedBRL: 80,
  approvedBRL: null,
  attachmentUrls: [],
  pendingDocuments: [],
  history: [],
  dueDate: '2027-03-03',
  createdAt: '2027-02-01T12:00:00Z',
};

const page = (items) => [200, { items, nextCursor: null }];

/** `answers` maps `METHOD /path` to a function that gives `[status, body]`. Gives the calls as they are made. */
export function scriptServer(answers = {}) {
  const calls = [];
  const script = {
    'POST /uploads': () => [201, { url: `/uploads/${randomUUID()}.jpg` }],
    'GET /payouts': () => [200, { suggested: null, returned: [] }],
    'POST /requests': (body) => [201, { ...REQUEST, ...body }],
    'POST /changes': (asked) => [200, changesFrom({ coverage: [PROCEDURE] }, asked)],
    ...answers,
  };
  server.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    calls.push({ route, body, config, at: Date.now() });
    const otherwise = () =>
      /^\/(requests|uploads)\//.test(config.url) ? [404, { code: 'not_found' }] : page([]);
    const [status, data] = await new Promise((resolve, reject) => {
      if (config.signal) config.signal.onabort = () => reject(new CanceledError());
      Promise.resolve((script[route] ?? otherwise)(body, config)).then(resolve);
    });
    const response = ownAnswer(config, data, status);
    if (status >= 400) throw new AxiosError('refused', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };
  return (route) => calls.filter((call) => call.route === route);
}

export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A start of the app, with whatever storage holds. */
export async function startApp({ notifyEnabled = false } = {}) {
  setSession({ status: 'signedOut' });
  useIsOffline.setState(false);
  setSession({ status: 'signedIn', accountId: holder.id, cpf: holder.cpf, token: 'token' });
  serverData.setQueryData(KEYS.membership, { ...membership, member: { ...holder, notifyEnabled } });
  startAccountWork(holder.id);
  await settle();
  expect(useDraftsStore.getState().account).toBe(holder.id);
}

export async function resetPhone() {
  jest.useFakeTimers({ now: new Date('2027-02-01T15:00:00Z') });
  setSession({ status: 'signedOut' });
  serverData.clear();
  jest.clearAllMocks();
  await keyValue.clear();
}

/** A photo in the system's cache, as expo-image-picker reports it. */
export function cachedPhoto(fileSize = 1000) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write('photo');
  return { uri: file.uri, fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', fileSize };
}
