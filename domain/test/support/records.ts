import fc from 'fast-check';

export const anyDay = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2090-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

export const anyCentavos = fc.integer({ min: 1, max: 5_000_000 });

export const procedure = (procedureCode, fields = {}) => ({
  id: procedureCode,
  planId: 'plan',
  procedureCode,
  name: `Procedure ${procedureCode}`,
  category: 'Dentística',
  waitingDays: 0,
  yearlyLimit: null,
  reimbursable: true,
  referenceValueBRL: 100,
  ...fields,
});

export const used = (date, reimbursedBRL, ...procedureCodes) => ({ date, reimbursedBRL, procedureCodes });
