import { fireEvent, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import ProfileRoute from '@/app/(member)/(tabs)/profile';
import { holder } from './support/family';
import { openScreens } from './support/memberScreens';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const openProfile = () =>
  openScreens({ profile: ProfileRoute }, (_url, change) => ({ ...holder, ...change }));

function save(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return screen.findByRole('button', { name: 'Save' }).then(fireEvent.press);
}

test('only the edited field is sent, though the others are blank', async () => {
  const calls = openProfile();
  await save('Mobile', '\u202a+55 11 99374\u20110395\u202c');
  await screen.findByText('Details saved.');
  expect(calls.mock.calls).toEqual([['/members/holder', { mobile: '11993740395' }]]);
  expect(screen.getByLabelText('Mobile')).toHaveDisplayValue('(11) 99374-0395');
});

test.each([
  ['CEP', '0402202', /8 digits/],
  ['CEP', '040220201', /8 digits/],
  ['Mobile', '99374-0395', /10 or 11 digits/],
  ['E-mail', 'ana@', /name@example/],
  ['State', 'XX', /two letters/],
])('%s %j is refused on the phone', async (label, text, message) => {
  const calls = openProfile();
  await save(label, text);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(calls).not.toHaveBeenCalled();
});

test("the complement is not offered to Android's autofill under the name that it takes for the city", () => {
  openProfile();
  const expected = { android: 'postal-address-extended', ios: 'address-line2' }[Platform.OS];
  expect(screen.getByLabelText('Complement (optional)')).toHaveProp('autoComplete', expected);
});

test('an unconfirmed e-mail is confirmed in the system browser, and read again when that closes', async () => {
  const member = { email: 'ana@example.test' };
  let codeEmail = null;
  openAuthSessionAsync.mockImplementation(async () => {
    codeEmail = member.email;
    return { type: 'cancel' };
  });
  openScreens({ profile: ProfileRoute }, () => ({ codeEmail }), { member });
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm e-mail' }));
  expect(await screen.findByText(/^Sign-in codes go here/)).toBeOnTheScreen();
  expect(openAuthSessionAsync.mock.lastCall[0]).toMatch(/\/session\/confirm-email\?lang=en$/);
});
