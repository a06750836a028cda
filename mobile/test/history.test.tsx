import { fireEvent, screen } from 'expo-router/testing-library';
import TermRoute from '@/app/(member)/glossary/[id]';
import GlossaryRoute from '@/app/(member)/glossary/index';
import TreatmentRoute from '@/app/(member)/treatments/[id]';
import TreatmentsRoute from '@/app/(member)/treatments/index';
import { onePage, openScreens } from './support/memberScreens';

const at = '2027-03-11T01:00:00Z';
const treatment = (id, status) => ({
  id,
  status,
  memberId: 'holder',
  providerName: `Clínica ${id}`,
  procedures: [{ code: '85100196', name: null, tooth: 36, status }],
  history: [{ status, at, note: null }],
  startedAt: at,
  updatedAt: at,
});

test("a filter reaches the history's later pages, and a detail shows São Paulo's time", async () => {
  const routes = { 'treatments/index': TreatmentsRoute, 'treatments/[id]': TreatmentRoute };
  const answer = (_url, { cursor }) =>
    cursor
      ? onePage(treatment('B', 'completed'))
      : { items: [treatment('A', 'authorized')], nextCursor: 'next' };
  openScreens(routes, answer, { initialUrl: '/treatments' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Completed' }));
  expect(screen.queryByText('Clínica A')).toBeNull();

  fireEvent.press(screen.getByText('Clínica B'));
  expect(await screen.findByText('Tooth 36')).toBeOnTheScreen();
  expect(screen.getByText('10/03/2027 22:00')).toBeOnTheScreen();
});

test('an accented term stays under its letter, and links only to terms that exist', async () => {
  const terms = [
    { id: 'afta', term: 'Afta', definition: 'Uma ferida.', related: ['area', 'Sumido'] },
    { id: 'area', term: 'Área', definition: 'Uma região.', related: [] },
  ];
  const routes = { 'glossary/index': GlossaryRoute, 'glossary/[id]': TermRoute };
  openScreens(routes, () => onePage(...terms), { initialUrl: '/glossary' });
  const afta = await screen.findByText('Afta');
  expect(screen.getAllByText(/^[AÁ]$/)).toHaveLength(1);

  fireEvent.press(afta);
  expect(screen.queryByText('Sumido')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Área' }));
  expect(screen).toHavePathname('/glossary/area');
});
