import { fireEvent, screen } from 'expo-router/testing-library';
import ProfileRoute from '@/app/(member)/(tabs)/profile';
import { holder } from './support/family';
import { openScreens } from './support/memberScreens';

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
