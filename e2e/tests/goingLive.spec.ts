import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { promisify } from 'node:util';
import { selfSignedCertificate, startMailServer, totpOf } from '../../server/test/access/surroundings';
import { cardOf, openTab, scanQr, shown } from '../support/app';
import { approve, createBatch, openRequest, openSection, payBatch, tableRows } from '../support/console';
import { COMMAND } from '../support/demoServer';
import { expect, test } from '../support/fixtures';
import { freePort } from '../../scripts/lib/freePort.mjs';
import { button, field, fillRefund, submitForProtocol } from '../support/refundForm';

const ADMIN = 'ana@example.test';
const MEMBER = {
  name: 'Conceição Exemplo',
  socialName: null,
  cpf: '001.234.567-97',
  card: '0001000200030004',
};

const FILES = {
  plans: ['ID;Nome;Cobre reembolso;Teto de reembolso', 'P1;Pleno;sim;1.850,00'],
  coverage: [
    'ID;Plano;TUSS;Nome;Categoria;Carência;Reembolsável;Valor de referência',
    'V1;P1;82000859;Exodontia de raiz residual;Cirurgia;0;sim;90,00',
  ],
  contracts: ['ID;Segmento;Plano;Situação', 'C1;individual;P1;ativo'],
  members: [
    'ID;CPF;Nome;Nascimento;Tipo;Contrato;Carteirinha;Validade;Cidade;UF;E-mail',
    `M1;${MEMBER.cpf};${MEMBER.name};31/12/1990;titular;C1;${MEMBER.card};31/12/2099;Porto Velho;RO;eu@example.test`,
  ],
  providers: ['ID;Tipo;Nome;Cidade;UF', 'D1;clínica;Clínica Sem Coordenadas;Porto Velho;RO'],
};

/** A folder with a settings file, as the manual has it. */
async function configure(folder, smtpUrl) {
  fs.mkdirSync(folder, { recursive: true });
  const port = await freePort();
  const settings = {
    DATA_DIR: 'data',
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `https://127.0.0.1:${port}`,
    ...selfSignedCertificate(folder),
    AUTH_SECRET: 'a-secret-that-only-this-test-uses',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'acesso@example.test',
    INSURER_NAME: 'Exemplo Odonto',
    ANS_REGISTRATION: '123456',
    SERVICE_PHONE: '0800 123 4567',
    OMBUDSMAN_PHONE: '0800 765 4321',
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"`);
  fs.writeFileSync(`${folder}/dental.env`, lines.join('\n'));
  const commandLine = (...args) => [
    process.execPath,
    [COMMAND, '--settings', 'dental.env', ...args],
    { cwd: folder, env: {} },
  ];
  return { url: settings.PUBLIC_URL, commandLine };
}

const cleanUps = [];
test.afterAll(() => Promise.all(cleanUps.map((cleanUp) => cleanUp())));

// It starts a server of its own, in place of the demo.
test.use({ baseURL: '', ignoreHTTPSErrors: true });

test("an operator goes live, and an imported member's first access ends in a paid refund", async ({
  page,
  browser,
}, { outputDir }) => {
  test.slow();
  const smtp = await startMailServer();
  cleanUps.push(smtp.close);
  const { url, commandLine } = await configure(outputDir, smtp.url);
  const run = async (...args) => (await promisify(execFile)(...commandLine(...args))).stdout;

  const credentials = await run('admin', 'add', ADMIN, 'Ana', 'Souza');
  for (const [kind, lines] of Object.entries(FILES)) {
    fs.writeFileSync(`${outputDir}/${kind}.csv`, lines.join('\r\n'), 'latin1');
    expect(await run('import', kind, `${kind}.csv`)).toContain('Created: 1');
  }

  const server = spawn(...commandLine('serve'));
  cleanUps.push(() => server.kill('SIGKILL'));
  let log = '';
  server.stdout.on('data', (lines) => (log += lines));
  await expect(async () => expect(await page.request.get(`${url}/health`)).toBeOK()).toPass();

  const desk = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await test.step('the administrator signs in with a code from their authenticator', async () => {
    await desk.goto(`${url}/console`);
    await field(desk, 'E-mail').fill(ADMIN);
    await desk.getByLabel('Password').fill(/Password: +(\S+)/.exec(credentials)[1]);
    await button(desk, 'Sign in').click();
    await expect(field(desk, 'Authenticator code')).toBeFocused();
    await desk.keyboard.type('000000\n');
    await expect(field(desk, 'Authenticator code')).toHaveAccessibleDescription(/wrong or already used/);
    await field(desk, 'Authenticator code').fill(totpOf(/otpauth:\S+/.exec(credentials)[0], Date.now()));
    await button(desk, 'Sign in').click();
    await expect(desk.getByRole('heading', { name: 'Requests' })).toBeVisible();
  });

  await test.step('the member chooses a password with a mailed code, and shows their card', async () => {
    await page.goto(url);
    const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Sign in').click()]);
    await popup.getByRole('link', { name: 'First access' }).click();
    await popup.getByLabel('CPF').fill(MEMBER.cpf);
    await button(popup, 'Send code').click();
    await expect.poll(() => smtp.inbox).toMatchObject([{ to: 'eu@example.test' }]);
    await popup.getByLabel('Code').fill(smtp.inbox[0].code);
    await popup.getByLabel('New password').fill('um sorriso novo');
    await button(popup, 'Save and sign in').click({ noWaitAfter: true });
    await openTab(page, 'Network');
    await expect(shown(page, 'Clínica Sem Coordenadas')).toBeVisible();
    await openTab(page, 'Card');
    await expect(cardOf(page, MEMBER)).toContainText('Pleno');
    await expect.poll(() => scanQr(page)).toBe(MEMBER.card);
  });

  await test.step('their refund is approved and paid', async () => {
    await fillRefund(page, 'Clínica Particular');
    const protocol = await submitForProtocol(page);
    expect(protocol).toMatch(/^123456/);
    await button(page, 'Follow the request').click();
    await openRequest(desk, protocol);
    await approve(desk);
    await expect(shown(page, /R\$\s90,00/).first()).toBeVisible();
    await expect(page.getByRole('listitem').filter({ hasText: /Partly approved.*\d\d:\d\d/ })).toBeVisible();
    await createBatch(desk);
    await payBatch(desk);
    await expect(page.getByRole('listitem').filter({ hasText: /Paid.*\d\d:\d\d/ })).toBeVisible();
  });

  await openSection(desk, 'Audit log');
  await expect(tableRows(desk).last()).toContainText(/dental-member.*Created an account/);
  await desk.close();

  server.kill('SIGTERM');
  expect(await once(server, 'close')).toEqual([0, null]);
  for (const line of log.trim().split('\n')) expect(JSON.parse(line).level).toBeLessThan(40);
  expect(log).not.toMatch(/Conceição|00123456797|example\.test|98765-?4374/);
});
