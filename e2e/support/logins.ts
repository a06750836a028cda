export const PASSWORD = 'demo-dental-2027';

export const LOGINS = {
  holder: '000.000.101-54',
  dependent: '000.000.102-35',
  otherFamily: '000.000.103-16',
  noReimbursement: '000.000.104-05',
  suspended: '000.000.105-88',
  noMember: '000.000.106-69',
  agent: 'agent@example.test',
  admin: 'admin@example.test',
};
