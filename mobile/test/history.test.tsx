import { fireEvent, screen } from 'expo-router/testing-library';
import TermRoute from '@/app/(member)/glossary/[id]';
import GlossaryRoute from '@/app/(member)/glossary/index';
import TreatmentRoute from '@/app/(member)/treatments/[id]';
import TreatmentsRoute from '@/app/(member)/treatments/index';
import { changesFrom } from './support/answers';
import { openScreens } from './support/memberScreens';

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

test('a filter narrows the history, and a treatment opens from it', async () => {
  const routes = { 'treatments/index': TreatmentsRoute, 'treatments/[id]': TreatmentRoute };
  const answer = (_url, asked) =>
    changesFrom({ treatments: [treatment('A', 'authorized'), treatment('B', 'completed')] }, asked);
  openScreens(routes, answer, { initialUrl: '/treatments' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Completed' }));
  expect(screen.queryByText('Clínica A')).toBeNull();

  fireEvent.press(screen.getByText('Clínica B'));
  expect(await screen.findByText('Tooth 36')).toBeOnTheScreen();
});

test('an accented term stays under its letter, and links only to terms that exist', async () => {
  const terms = [
    { id: 'afta', term: 'Afta', definition: 'Uma ferida.', related: ['area', 'Sumido'] },
    { id: 'area', term: 'Área', definition: 'Uma região.', related: [] },
  ];
  const routes = { 'glossary/index': GlossaryRoute, 'glossary/[id]': TermRoute };
  openScreens(routes, (_url, asked) => changesFrom({ glossary: terms }, asked), { initialUrl: '/glossary' });
  const afta = await screen.findByText('Afta');
  expect(screen.getAllByText(/^[AÁ]$/)).toHaveLength(1);

  fireEvent.press(afta);
  expect(screen.queryByText('Sumido')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Área' }));
  expect(screen).toHavePathname('/glossary/area');
});
