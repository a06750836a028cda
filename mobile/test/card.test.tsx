import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as Brightness from 'expo-brightness';
import { BackHandler, Dimensions, Platform, Text } from 'react-native';
import { KEYS } from '@/api/keys';
import CardRoute from '@/app/(member)/(tabs)/card';
import CardDetailsRoute from '@/app/(member)/card-details';
import CardQrRoute from '@/app/(member)/card-qr';
import CoverageRoute from '@/app/(member)/coverage';
import { MembershipContext } from '@/hooks/members';
import { serverData } from '@/services/serverData';
import { chooseBeneficiary } from '@/stores/beneficiary';
import { scaleThatFits } from '@/theme/textScale';
import { dependent, holder, membership } from './support/family';

jest.mock('expo-brightness', () => ({
  // Android's reads a hidden setting, which some phones lack.
  getBrightnessAsync: async () =>
    jest.requireActual('react-native').Platform.OS === 'ios'
      ? 0.3
      : Promise.reject(new Error('No such setting')),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

function open(initialUrl, contract = membership.contract) {
  chooseBeneficiary(null);
  serverData.setQueryData(KEYS.insurer, { name: 'Odonto Exemplo', ansRegistration: '000000' });
  const procedure = {
    category: 'Prevenção',
    waitingDays: 0,
    yearlyLimit: 2,
    reimbursable: true,
    referenceValueBRL: 80,
  };
  serverData.setQueryData(KEYS.coverage, [
    { ...procedure, id: '1', procedureCode: '84000090', name: 'Aplicação tópica de flúor' },
    {
      ...procedure,
      id: '2',
      procedureCode: '85400114',
      name: 'Coroa total',
      waitingDays: 70,
      yearlyLimit: null,
    },
  ]);
  for (const { id } of [holder, dependent]) {
    const uses =
      id === holder.id ? [{ date: '2027-01-05', procedureCodes: ['84000090'], reimbursedBRL: 80 }] : [];
    serverData.setQueryData(KEYS.usage(id), uses);
  }
  const wrapper = ({ children }) => (
    <QueryClientProvider client={serverData}>
      <MembershipContext value={{ ...membership, contract }}>{children}</MembershipContext>
    </QueryClientProvider>
  );
  const routes = {
    index: () => <Text>Home</Text>,
    card: CardRoute,
    'card-qr': CardQrRoute,
    'card-details': CardDetailsRoute,
    coverage: CoverageRoute,
  };
  renderRouter(routes, { initialUrl, wrapper });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-01T15:00:00Z') }));

test('a swipe chooses the next beneficiary, whose card bears the social name', () => {
  open('/card');
  expect(screen.getByText('1234 0000 0000 0001')).toBeOnTheScreen();
  expect(screen.queryByText(dependent.name)).toBeNull();

  fireEvent.scroll(screen.getByLabelText('Card'), { nativeEvent: { contentOffset: { x: 640 } } });
  act(() => jest.advanceTimersByTime(200));
  expect(screen.getByRole('radio', { name: 'Bia' })).toBeChecked();
});

test('a cancelled contract marks every card, with the reason', () => {
  open('/card', { ...membership.contract, status: 'cancelled' });
  expect(screen.getAllByText('Not valid')).toHaveLength(2);
  expect(screen.getAllByText('The contract was cancelled.')).toHaveLength(2);
});

test('the full-screen QR code raises the brightness, and gives it back', async () => {
  open('/card');
  fireEvent.press(screen.getByRole('button', { name: 'Show QR code' }));
  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() =>
    Platform.OS === 'android'
      ? expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled()
      : expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3),
  );
});

test.each(['/card-qr', '/card-details'])('going back from %s, opened by a link, leads to Home', (link) => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  open(link);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: /Back|Close/ }));
  // Android asks the newest listener first, and leaves the app when none answers.
  else act(() => expect(backListeners.mock.calls.toReversed().some(([, listener]) => listener())).toBe(true));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('on a narrow phone, a heading grows only while its longest word fits', () => {
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 320 }).mockReturnValueOnce({ width: 320 });
  expect(scaleThatFits('Seu plano', 'title', 72)).toBe(1.5);
  expect(scaleThatFits('Seu plano odontológico', 'title', 72)).toBeCloseTo(1.3, 1);
});

test('the details leave out what the insurer has not supplied', () => {
  open('/card-details');
  expect(screen.getByText('02/03/1985')).toBeOnTheScreen();
  expect(screen.getByText('The last one ends on 12/03/2027')).toBeOnTheScreen();
  expect(screen.queryByText(/CNS|Company|Coverage area/)).toBeNull();
});

test('coverage gives the chosen beneficiary’s waiting period, limit and cap', () => {
  open('/coverage');
  for (const text of ['Available from 12/03/2027', '1 of 2 used this year', 'R$ 2.920,00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('radio', { name: 'Bia' }));
  fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'FLUOR topica');
  expect(screen.getByText('0 of 2 used this year')).toBeOnTheScreen();
  expect(screen.queryByText('Coroa total')).toBeNull();
});
