import { buildApp } from '../../src/app';
import { readConfig } from '../../src/platform/config';
import { openContext } from '../../src/services/context';
import { noteContactAddresses } from '../../src/db/codeAddresses';
import { members } from '../../src/db/schema/members';
import { contracts, coverage, plans } from '../../src/db/schema/plans';
import { createLog } from '../../src/platform/log';
import { blankStorage, copiesOf } from '../storage';

// These tests run `serve`, not the demo, so they bring their own few records.

export const PASSWORD = 'uma senha comprida';

export const LIVE_SETTINGS = {
  PUBLIC_URL: 'https://app.example.test',
  TRUSTED_PROXIES: 'loopback',
  AUTH_SECRET: 'a-secret-that-only-these-tests-use',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'acesso@example.test',
  INSURER_NAME: 'Sorriso <b> & Cia',
  ANS_REGISTRATION: '12345-6',
  SERVICE_PHONE: '0800 123 4567',
  OMBUDSMAN_PHONE: '+55 (11) 3000-1000',
};

export const CPFS = {
  holder: '00000010154',
  sharesAddress: '00000010235',
  ownAddress: '00000010316',
  noAddress: '00000010405',
  stranger: '00000010669',
};

export { askPostgres } from '../storage';

/** A database with its tables and no records, and a files folder. */
export const makeStorage = copiesOf(async (settings) => {
  const context = await openContext(readConfig({ ...LIVE_SETTINGS, ...settings }, 'serve'));
  await context.close();
}, blankStorage);

/** Its clock moves with `pass`, and `logged` holds its log. */
export async function startLive(settings) {
  let aheadMs = 0;
  const logged: string[] = [];
  const config = readConfig({ ...LIVE_SETTINGS, LOG_LEVEL: 'silent', ...settings }, 'serve');
  const opened = await openContext(config, () => new Date(Date.now() + aheadMs));
  const context = {
    ...opened,
    log: createLog({ logLevel: 'debug' }, { write: (line) => logged.push(line) }),
  };
  const api = await buildApp(context);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  async function call(route, token?, body?) {
    const [method, pathname] = route.split(' ');
    const headers = {
      'accept-language': 'en',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(url + pathname, { method, headers, body: JSON.stringify(body) });
    return {
      status: response.status,
      headers: response.headers,
      body: await response.json().catch(() => null),
    };
  }
  const pass = (minutes) => (aheadMs += minutes * 60_000);
  const close = () => api.close().then(opened.close);
  return { api, url, context, logged, call, pass, close };
}

export async function addFamily({ db }) {
  await db.insert(plans).values({ id: 'plan', name: 'Pleno', reimbursementCovered: true });
  await db
    .insert(contracts)
    .values({ id: 'contract', segment: 'individual', planId: 'plan', status: 'active' });
  const procedure = { procedureCode: '81000065', name: 'Consulta', category: 'Diagnóstico', waitingDays: 0 };
  await db.insert(coverage).values({ id: 'visit', planId: 'plan', reimbursable: true, ...procedure });
  const emails = {
    holder: 'casa@example.test',
    sharesAddress: 'Casa@example.test',
    ownAddress: 'eu@example.test',
    noAddress: null,
  };
  await db.insert(members).values(
    Object.entries(emails).map(([id, email]) => ({
      id,
      email,
      cpf: CPFS[id],
      name: `Conceição ${id}`,
      birthDate: '1990-01-01',
      validUntil: '2099-12-31',
      cardNumber: `9${CPFS[id]}`,
      contractId: 'contract',
      ...(id === 'holder' ? { role: 'holder' } : { role: 'dependent', holderId: 'holder' }),
    })),
  );
  await noteContactAddresses(db, Object.keys(emails));
}
