import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import NetworkRoute from '@/app/(member)/(tabs)/network';
import ProviderRoute from '@/app/(member)/providers/[id]/index';
import RateRoute from '@/app/(member)/providers/[id]/rate';
import { POSITION_PATIENCE_MS } from '@/hooks/network/usePosition';
import { parsePlace } from '@/utils/places';
import { onePage, openScreens } from './support/memberScreens';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const home = { city: 'São Paulo', uf: 'SP' };
const clinic = {
  ...home,
  id: 'clinic',
  type: 'clinic',
  name: 'Clínica Exemplo',
  specialties: ['Endodontia'],
  phone: '1133334444',
  ratingAvg: 4.5,
  ratingCount: 2,
  active: true,
  canRate: true,
  myRating: null,
};

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

async function searchNearMe(status, fix) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status });
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(fix);
  const answer = (url, query) =>
    url === '/providers' ? onePage({ ...clinic, distanceKm: query.lat && 1.24 }) : onePage();
  openScreens({ network: NetworkRoute }, answer, { member: home });
  await screen.findByText(clinic.name);
  await act(async () => press('radio', 'Near me'));
}

test('a position shows distances', async () => {
  await searchNearMe('granted', async () => ({ coords: { latitude: -23.5, longitude: -46.6 } }));
  expect(await screen.findByText('1.2 km')).toBeOnTheScreen();
});

test.each([
  ['denied', jest.fn(), 'No permission to use your location.'],
  ['granted', () => Promise.reject(new Error('off')), 'Location is off or has no signal.'],
  ['granted', () => new Promise(() => {}), 'Your location is taking a while.'],
])('permission %s and no position (%#) falls back to the profile city', async (status, fix, reason) => {
  await searchNearMe(status, fix);
  await act(() => jest.advanceTimersByTimeAsync(POSITION_PATIENCE_MS));
  expect(screen.getByText(`${reason} Showing your profile's city: São Paulo, SP.`)).toBeOnTheScreen();
  expect(await screen.findByText(clinic.name)).toBeOnTheScreen();
});

test.each([
  ['Campinas, SP', { city: 'Campinas', uf: 'SP' }],
  ['rio de janeiro rj', { city: 'rio de janeiro', uf: 'RJ' }],
  ['Ji-Paraná (RO)', { city: 'Ji-Paraná', uf: 'RO' }],
  ['Bom Jesus - PI ', { city: 'Bom Jesus', uf: 'PI' }],
  ['Anápolis', { city: 'Anápolis' }],
  ['Itu', { city: 'Itu' }],
  ['sao paulo', { city: 'sao paulo', uf: 'SP' }],
  ['MG', { uf: 'MG' }],
  ['CEP 04022-020', { cep: '04022020' }],
  ['0402202', null],
  [' ', {}],
])('the place %j is %j', (typed, place) => expect(parsePlace(typed, home)).toEqual(place));

async function openClinic() {
  const routes = { 'providers/[id]/index': ProviderRoute, 'providers/[id]/rate': RateRoute };
  const calls = openScreens(routes, () => clinic, { initialUrl: '/providers/clinic' });
  await screen.findByText(clinic.name);
  return calls;
}

test('the phone opens the dialler, and a device without one says so', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('no dialler'));
  await openClinic();
  press('button', /^Call/);
  expect(await screen.findByText(/cannot make calls/)).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith('tel:1133334444');
});

test('a rating needs stars, and returns to the provider', async () => {
  const calls = await openClinic();
  press('button', 'Rate');
  press('button', 'Submit rating');
  await screen.findByText('Choose 1 to 5 stars.');
  press('radio', '4 stars');
  press('button', 'Submit rating');
  await waitFor(() => expect(screen).toHavePathname('/providers/clinic'));
  expect(calls.mock.calls.filter(([url]) => url === '/ratings')).toEqual([
    ['/ratings', { providerId: 'clinic', stars: 4 }],
  ]);
});
