import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { STALL_MS } from '@/api/uploads';
import { keyValue } from '@/device/keyValue';
import { blankAnswers, payoutOf } from '@/hooks/requests/form/values';
import { wipeAccountWork } from '@/services/accountWork';
import { attachFiles, detachFile } from '@/services/outbox/attachments';
import { enqueue, takeBack } from '@/services/outbox/queue';
import { uploadAhead } from '@/services/outbox/uploads';
import { useIsOffline } from '@/stores/connectivity';
import { changeDraft, saveDraft } from '@/stores/drafts/actions';
import { blankDraft } from '@/stores/drafts/format';
import { savePayout } from '@/stores/drafts/payouts';
import { getDraft, useDraftsStore } from '@/stores/drafts/store';
import { holder } from '../support/family';
import { cachedPhoto, REQUEST, resetPhone, scriptServer, settle, startApp } from './support';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(async () => null) }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/device/notifications/systemNotices', () => ({
  systemNotices: { onTap: () => () => {}, clear() {} },
}));

const failure = (status) => [status, { code: 'failed', message: `Failed with ${status}` }];

async function writeDraft(providerName = 'Clínica') {
  const id = randomUUID();
  const answers = { ...blankAnswers('prior', holder.id), providerName, amountBRL: '1.850' };
  await saveDraft({
    ...blankDraft(id),
    kind: 'request',
    step: 'review',
    answers,
    copied: {},
    typedFields: ['amountBRL'],
  });
  await savePayout(holder.id, id, { ...payoutOf(), method: 'pix', pixKey: 'ana@example.test' });
  const { uri } = cachedPhoto();
  await attachFiles(id, [{ uri, label: null, mediaType: 'image/jpeg', bytes: 5 }]);
  expect(new File(uri).exists).toBe(false);
  return id;
}

beforeEach(resetPhone);

test('a queued request outlives a kill, and uploads its durable copy as a part that React Native streams', async () => {
  const callsTo = scriptServer();
  const append = jest.spyOn(FormData.prototype, 'append');
  await startApp();
  useIsOffline.setState(true);
  const id = await writeDraft();
  await enqueue(id);
  expect(await keyValue.getItem(`draft.holder.${id}`)).not.toContain('ana@example.test');

  await startApp();
  expect(append).toHaveBeenCalledWith('file', {
    uri: expect.stringContaining('/document/drafts/holder/'),
    name: 'document.jpg',
    type: 'image/jpeg',
  });
  expect(callsTo('POST /requests')).toMatchObject([
    { body: { id, amountBRL: 1850, pixKey: 'ana@example.test' } },
  ]);
  expect(getDraft(id)).toBeUndefined();
  expect(await SecureStore.getItemAsync(`payout.holder.${id}`)).toBeNull();
  expect(new File(append.mock.calls[0][1].uri).exists).toBe(false);
});

test('a failing item backs off for as long as it takes, uploads once, and blocks no other', async () => {
  const callsTo = scriptServer({
    'POST /requests': (body) => (body.providerName === 'Bad' ? failure(500) : [201, { ...REQUEST, ...body }]),
  });
  await startApp();
  const [bad, good] = [await writeDraft('Bad'), await writeDraft('Good')];
  await enqueue(bad);
  await enqueue(good);
  await settle(600_000);

  expect(getDraft(good)).toBeUndefined();
  expect(callsTo('POST /uploads')).toHaveLength(2);
  const times = callsTo('POST /requests').flatMap(({ body, at }) => (body.id === bad ? at : []));
  const waits = times.slice(1).map((at, index) => at - times[index]);
  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(45_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(60_000);

  // The server says that it never arrived, so it may be edited.
  expect(getDraft(bad).stage).toBe('in_doubt');
  expect(await takeBack(bad)).toBe(true);
  expect(getDraft(bad).stage).toBe('editing');
});

test('a return to the foreground ends the wait', async () => {
  let answer = failure(429);
  scriptServer({ 'POST /requests': () => answer });
  const listeners = jest.spyOn(AppState, 'addEventListener');
  await startApp();
  const id = await writeDraft();
  await enqueue(id);
  await settle(600_000);
  expect(getDraft(id)).toBeDefined();

  answer = [201, { ...REQUEST, id }];
  listeners.mock.calls.forEach(([, listener]) => listener('active'));
  await settle();
  expect(getDraft(id)).toBeUndefined();
});

test('an upload lives as long as it moves, and is cut when it stalls', async () => {
  const callsTo = scriptServer({ 'POST /uploads': () => new Promise(() => {}) });
  await startApp();
  await enqueue(await writeDraft());
  await settle();
  const [{ config }] = callsTo('POST /uploads');
  for (const progress of [0.2, 0.4, 0.6, 0.8]) {
    await settle(STALL_MS - 1);
    config.onUploadProgress({ progress });
  }
  expect([config.timeout, config.signal.aborted]).toEqual([0, false]);
  await settle(STALL_MS + 1000);
  expect(config.signal.aborted).toBe(true);
  expect(callsTo('POST /uploads')).toHaveLength(2);
});

test('a photo taken while Android had killed the app reaches its draft, which reopens', async () => {
  scriptServer();
  await startApp();
  const id = await writeDraft();
  await changeDraft(id, { isPicking: true });
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [cachedPhoto()] });
  await startApp();
  expect(getDraft(id)).toMatchObject({ isPicking: false, files: [{}, { label: 'IMG_1.jpg' }] });
  expect(router.navigate).toHaveBeenCalledWith({ pathname: '/requests/new', params: { draft: id } });
});

test('when Android ended the process at once, the photo is found where the camera wrote it', async () => {
  scriptServer();
  await startApp();
  const id = await writeDraft();
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create();
  const [earlier, unused, taken] = ['earlier', 'unused', 'taken'].map(
    (name) => new File(folder, `${name}.jpg`),
  );
  const writtenAt = { [earlier.uri]: Date.now() - 1 };
  jest.spyOn(File.prototype, 'lastModified', 'get').mockImplementation(function () {
    return writtenAt[this.uri] ?? Date.now();
  });
  jest.spyOn(File.prototype, 'type', 'get').mockReturnValue('image/jpeg');
  earlier.write('for the chat');
  await changeDraft(id, { isPicking: true, updatedAt: Date.now() });
  unused.create();
  taken.write('receipt');

  await startApp();
  const [, recovered, ...others] = getDraft(id).files;
  expect(others).toEqual([]);
  expect(await new File(Paths.document, 'drafts', holder.id, recovered.name).text()).toBe('receipt');
  await wipeAccountWork(holder.id);
  expect(earlier.exists).toBe(false);
});

test('a file that is removed stops going up', async () => {
  const callsTo = scriptServer({ 'POST /uploads': () => new Promise(() => {}) });
  await startApp();
  const id = await writeDraft();
  uploadAhead(id);
  await settle();
  const [{ config }] = callsTo('POST /uploads');
  expect(config.signal.aborted).toBe(false);
  await detachFile(id, getDraft(id).files[0].name);
  expect(config.signal.aborted).toBe(true);
});

test('a keychain that refuses is reported, and the request still leaves', async () => {
  const callsTo = scriptServer();
  await startApp();
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('keychain'));
  const id = await writeDraft();
  expect(useDraftsStore.getState().unsavedKeys).toHaveLength(1);
  await enqueue(id);
  await settle();
  expect(callsTo('POST /requests')).toMatchObject([{ body: { pixKey: 'ana@example.test' } }]);
  expect(useDraftsStore.getState().unsavedKeys).toEqual([]);
});

test('a version 1 record opens, and asks again for payout data that cannot be decrypted; unreadable records are left alone', async () => {
  const callsTo = scriptServer();
  const stored = {
    'draft.holder.one': JSON.stringify({
      version: 1,
      kind: 'request',
      id: 'one',
      updatedAt: 1,
      stage: 'queued',
      step: 'review',
      isPicking: false,
      refusal: null,
      files: [{ name: 'a.jpg', label: null, url: '/uploads/a.jpg', refusal: null }],
      answers: { ...blankAnswers('refund', holder.id), lines: undefined, procedureCodes: [], teeth: '' },
    }),
    'draft.holder.later': '{"version":3,"id":"later","stage":"queued"}',
    'draft.holder.torn': '{"version":1,"id"',
  };
  await keyValue.multiSet(Object.entries(stored));
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('DecryptException'));
  await startApp();
  expect(Object.keys(useDraftsStore.getState().drafts)).toEqual(['one']);
  expect(getDraft('one')).toMatchObject({
    stage: 'editing',
    refusal: { fields: { pixKey: 'Enter a Pix key or a bank account.' } },
  });
  expect(callsTo('POST /requests')).toEqual([]);
  expect(await keyValue.getItem('draft.holder.later')).toBe(stored['draft.holder.later']);
});

test.each(['documents', 'reanalysis'])(
  'a written statement with no file waits in the queue: %s',
  async (kind) => {
    const route = `POST /requests/${REQUEST.id}/${kind}`;
    const callsTo = scriptServer({ [route]: () => [200, REQUEST] });
    await startApp();
    useIsOffline.setState(true);
    const id = randomUUID();
    await saveDraft({ ...blankDraft(id), kind, requestId: REQUEST.id, statement: ' Não houve raio-X. ' });
    await enqueue(id);

    await startApp();
    expect(callsTo(route)).toMatchObject([
      { body: { id, statement: 'Não houve raio-X.', attachmentUrls: [] } },
    ]);
    expect(getDraft(id)).toBeUndefined();
  },
);
