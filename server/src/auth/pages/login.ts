import type { ErrorBody } from '@dental/domain/wire/common';
import type { AuthorizeQuery } from '@dental/domain/wire/session';
import { LOGIN_WORDS, MIN_PASSWORD_LENGTH } from '../text';
import { field } from './field';
import { html, type Markup } from './html';
import { layout, type Reader } from './layout';

export const LOGIN_PATHS = {
  signIn: '/session/authorize',
  askCode: '/session/first-access',
  setPassword: '/session/password',
};

type Step = keyof typeof LOGIN_PATHS;

/** What a form shows again after a refusal. A password is never among it. */
export type Visit = Reader & {
  query: AuthorizeQuery;
  typed: { cpf?: string; code?: string };
  failure?: ErrorBody;
  isCodeSent?: boolean;
};

/** The app's request travels in each link, so the pages need no cookie. */
const urlOf = (step: Step, { query }: Visit) => `${LOGIN_PATHS[step]}?${new URLSearchParams(query)}`;

/** A shown password is plain text, which a keyboard would otherwise correct and learn. */
const AS_TYPED = html`autocapitalize="none" autocorrect="off" spellcheck="false"`;

const cpfField = ({ language, typed, failure }: Visit) =>
  field(
    { name: 'cpf', label: LOGIN_WORDS[language].cpf, value: typed.cpf, error: failure?.fields?.cpf },
    html`inputmode="numeric" autocomplete="username" placeholder="000.000.000-00"`,
  );

const revealBox = ({ language }: Visit) =>
  html`<label class="reveal" hidden
    ><input id="reveal" type="checkbox" />${LOGIN_WORDS[language].reveal}</label
  >`;

const form = (step: Step, visit: Visit, fields: Markup[], links: [Step, string][]) =>
  html`<form method="post" action="${urlOf(step, visit)}">
      ${visit.failure && !visit.failure.fields && html`<p class="banner" role="alert">${visit.failure.message}</p>`}
      ${cpfField(visit)} ${fields}
      <button type="submit">${LOGIN_WORDS[visit.language][step].submit}</button>
    </form>
    <nav>${links.map(([to, label]) => html`<a href="${urlOf(to, visit)}">${label}</a>`)}</nav>`;

export function signInPage(visit: Visit) {
  const words = LOGIN_WORDS[visit.language].signIn;
  const password = field(
    { name: 'password', label: words.password, error: visit.failure?.fields?.password },
    html`type="password" autocomplete="current-password" ${AS_TYPED}`,
  );
  const links: [Step, string][] = [
    ['askCode', words.firstAccess],
    ['askCode', words.forgot],
  ];
  return layout(visit, { ...words, body: form('signIn', visit, [password, revealBox(visit)], links) });
}

export function askCodePage(visit: Visit) {
  const { askCode: words, back, noAddress } = LOGIN_WORDS[visit.language];
  const links: [Step, string][] = [
    ['setPassword', words.haveCode],
    ['signIn', back],
  ];
  return layout(visit, { ...words, callHint: noAddress, body: form('askCode', visit, [], links) });
}

export function setPasswordPage(visit: Visit) {
  const { setPassword: words, back, noAddress } = LOGIN_WORDS[visit.language];
  const errors = visit.failure?.fields;
  const fields = [
    field(
      { name: 'code', label: words.code, hint: words.codeHint, value: visit.typed.code, error: errors?.code },
      html`inputmode="numeric" autocomplete="one-time-code"`,
    ),
    field(
      { name: 'password', label: words.password, hint: words.passwordHint, error: errors?.password },
      html`type="password" autocomplete="new-password" ${AS_TYPED} minlength="${MIN_PASSWORD_LENGTH}"`,
    ),
    revealBox(visit),
  ];
  const links: [Step, string][] = [
    ['askCode', words.askAgain],
    ['signIn', back],
  ];
  return layout(visit, {
    title: words.title,
    hint: visit.isCodeSent ? words.sent : words.hint,
    callHint: noAddress,
    body: form('setPassword', visit, fields, links),
  });
}

/** For a link that the app did not make, and for a fault. */
export const deadEndPage = (reader: Reader, reason: string) =>
  layout(reader, {
    ...LOGIN_WORDS[reader.language].deadEnd,
    body: html`<p class="banner" role="alert">${reason}</p>`,
  });
