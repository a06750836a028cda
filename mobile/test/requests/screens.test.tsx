import { QueryClientProvider } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Platform } from 'react-native';
import HubRoute from '@/app/(member)/(tabs)/reimbursement';
import DetailRoute from '@/app/(member)/requests/[id]/index';
import PayoutRoute from '@/app/(member)/requests/[id]/payout';
import ReanalysisRoute from '@/app/(member)/requests/[id]/reanalysis';
import NewRoute from '@/app/(member)/requests/new';
import { dateMask } from '@/components/requests/form/dateMask';
import { keyValue } from '@/device/keyValue';
import { MembershipContext } from '@/hooks/members';
import { serverData } from '@/services/serverData';
import { formatWithMask } from 'react-native-mask-input';
import { membership } from '../support/family';
import { cachedPhoto, REQUEST, resetPhone, scriptServer, settle, startApp } from './support';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/device/notifications/systemNotices', () => ({ systemNotices: { onTap: () => () => {} } }));

const rest = () => act(() => settle(50));

async function open(initialUrl, plan = membership.plan) {
  await startApp();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={serverData}>
      <MembershipContext value={{ ...membership, plan }}>{children}</MembershipContext>
    </QueryClientProvider>
  );
  const routes = {
    reimbursement: HubRoute,
    'requests/new': NewRoute,
    'requests/[id]/index': DetailRoute,
    'requests/[id]/payout': PayoutRoute,
    'requests/[id]/reanalysis': ReanalysisRoute,
  };
  renderRouter({ _layout: () => <Stack />, ...routes }, { initialUrl, wrapper });
  jest.setSystemTime(new Date('2027-02-01T15:00:00Z'));
  await rest();
}

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await rest();
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function startRequest() {
  await open('/reimbursement');
  await press('New');
}

beforeEach(resetPhone);

test('the draft is on disk before the camera opens, and the photo leads to the details', async () => {
  scriptServer();
  await startRequest();
  let storedAtLaunch;
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockImplementation(async () => {
    const key = (await keyValue.getAllKeys()).find((name) => name.startsWith('draft.'));
    storedAtLaunch = JSON.parse(await keyValue.getItem(key));
    return { assets: [cachedPhoto()] };
  });
  await press('Camera');
  expect(storedAtLaunch).toMatchObject({ isPicking: true, step: 'receipt' });
  expect(screen.getByText('Request details')).toBeOnTheScreen();
});

test("a denied camera offers the file picker, and the system's way back goes back one step", async () => {
  scriptServer();
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  await startRequest();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const document = { ...cachedPhoto(), name: 'nota.pdf', mimeType: 'application/pdf', size: 5 };
  getDocumentAsync.mockResolvedValue({ assets: [document] });
  await press('Camera');
  await press('Choose a file');
  expect(screen.getByText('Request details')).toBeOnTheScreen();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  // Android lends the member's own file, which must not be deleted as a copy would be.
  const isAndroid = Platform.OS === 'android';
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(!isAndroid);
  expect(new File(document.uri).exists).toBe(isAndroid);

  if (isAndroid) act(() => expect(backListeners.mock.lastCall[1]()).toBe(true));
  else {
    const [swiped] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    act(() => swiped.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  }
  expect(await screen.findByText('Start with the receipt')).toBeOnTheScreen();
  expect(screen.getByText('nota.pdf')).toBeOnTheScreen();
  await press('Continue');
  await press('Save and exit');
  expect(screen).toHavePathname('/reimbursement');
});

test('a plan without reimbursement has no "New"', async () => {
  scriptServer();
  await open('/reimbursement', { ...membership.plan, reimbursementCovered: false });
  expect(screen.getByText('Your plan does not include reimbursement')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New' })).toBeNull();
});

test('a returned payment gets new payout data, and its cut is contested', async () => {
  let request = { ...REQUEST, status: 'approved', approvedBRL: 80, paymentState: 'returned' };
  const callsTo = scriptServer({
    'GET /requests/request': () => [200, request],
    'POST /requests/request/payout': () => [
      200,
      (request = { ...request, version: 2, paymentState: 'waiting' }),
    ],
    'POST /requests/request/reanalysis': ({ id }) => [201, { ...REQUEST, id }],
  });
  await open('/requests/request');
  await press('Give new details');
  fireEvent.press(screen.getByRole('radio', { name: 'Pix to my CPF' }));
  await press('Save new details');
  expect(callsTo('POST /requests/request/payout')).toMatchObject([{ body: { pixKeyType: 'cpf' } }]);
  expect(screen.getByText('Partly approved')).toBeOnTheScreen();

  await press('Ask for reanalysis');
  type('Why do you disagree?', 'Foram duas faces.');
  await press('Send for reanalysis');
  expect(await screen.findByText('Reanalysis requested')).toBeOnTheScreen();
  expect(callsTo('POST /requests/request/reanalysis')).toMatchObject([
    { body: { statement: 'Foram duas faces.' } },
  ]);
});

test("an attached PDF opens in Android's reader, or in the share sheet where there is none", async () => {
  const url = '/uploads/report.pdf';
  scriptServer({
    'GET /requests/request': () => [200, { ...REQUEST, attachmentUrls: [url] }],
    [`GET ${url}`]: () => [200, new TextEncoder().encode('%PDF-').buffer],
  });
  await open('/requests/request');
  await press('Open Document 1');
  if (Platform.OS === 'android') {
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: 'application/pdf', flags: 1 }),
    );
    expect(shareAsync).not.toHaveBeenCalled();
    startActivityAsync.mockRejectedValueOnce(new Error('ActivityNotFoundException'));
    await press('Open Document 1');
  }
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['10032027', '10/03/2027'],
  ['10/032', '10/03/2'],
  ['1/3/2027', '1/3/2027'],
  ['2027-03-10', '2027-03-10'],
])('the date mask shows %s as %s', (text, masked) => {
  expect(formatWithMask({ text, mask: dateMask }).masked).toBe(masked);
});
