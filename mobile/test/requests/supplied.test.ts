import { suppliedAnswers } from '@/hooks/requests/form/supplied';

const page = (read) => ({ isReceipt: true, reading: { lines: [], warnings: [], ...read } });

test('pages add up, and what they disagree on is left blank', () => {
  const files = [
    page({ amountBRL: 100, providerName: 'Ana' }),
    page({ amountBRL: 200, serviceDate: '2027-01-04' }),
  ];
  expect(suppliedAnswers(files, {}).answers).toEqual({ providerName: 'Ana', serviceDate: '04/01/2027' });
});

test('a cancelled invoice, and a document that is no receipt, fill in nothing', () => {
  const files = [
    page({ amountBRL: 100, warnings: [{ kind: 'cancelled' }] }),
    { ...page({ amountBRL: 100 }), isReceipt: false },
  ];
  expect(suppliedAnswers(files, {}).answers).toEqual({});
});

test("a receipt from another dentist keeps nothing of the repeated request's dentist", () => {
  const copied = { providerName: 'Ana', providerCro: 'CRO-SP 1', amountBRL: '80,00' };
  expect(suppliedAnswers([page({ providerCro: 'CRO-SP 2' })], copied).answers).toEqual({
    providerCro: 'CRO-SP 2',
    amountBRL: '80,00',
  });
});
