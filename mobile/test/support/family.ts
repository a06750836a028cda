const person = {
  cpf: '00000010154',
  socialName: null,
  birthDate: '1985-03-02',
  holderName: null,
  cns: null,
  coverageStart: '2027-01-01',
  validUntil: '2027-12-31',
};

export const holder = {
  ...person,
  id: 'holder',
  role: 'holder',
  name: 'Ana Exemplo',
  cardNumber: '1234000000000001',
};
export const dependent = {
  ...person,
  id: 'dependent',
  role: 'dependent',
  name: 'Registro Exemplo',
  socialName: 'Bia Exemplo',
  cardNumber: '1234000000000002',
};

export const membership = {
  member: holder,
  beneficiaries: [holder, dependent],
  contract: { id: 'contract', segment: 'group', status: 'active' },
  plan: { id: 'plan', name: 'Plano Exemplo', reimbursementCovered: true, reimbursementCapBRL: 3000 },
};
