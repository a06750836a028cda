import { formatCpf } from '@dental/domain/input/display';
import { LOGIN_WORDS } from '../text';
import { html, type Markup } from './html';
import { urlOf, type PageName, type Visit } from './visit';

type Field = { name: string; label: string; hint?: string; value?: string; error?: string };

/** The label above, and the error in place of the hint. */
function field({ name, label, hint, value, error }: Field, attributes: Markup) {
  const note = error ?? hint;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      required
      ${attributes}
      ${note && html`aria-describedby="${name}-note"`}
      ${error && html`aria-invalid="true" autofocus`}
    />
    ${note && html`<p class="note" id="${name}-note">${note}</p>`}
  </div>`;
}

export const cpfField = ({ language, typed, ticket, failure }: Visit) =>
  field(
    {
      name: 'cpf',
      label: LOGIN_WORDS[language].cpf,
      value: formatCpf(typed.cpf ?? ticket?.cpf ?? ''),
      error: failure?.fields?.cpf,
    },
    html`inputmode="numeric" autocomplete="username" placeholder="000.000.000-00"`,
  );

export const codeField = ({ language, typed, failure }: Visit) =>
  field(
    { name: 'code', ...LOGIN_WORDS[language].code, value: typed.code, error: failure?.fields?.code },
    html`inputmode="numeric" autocomplete="one-time-code"`,
  );

/** A shown password is plain text, which a keyboard would otherwise correct and learn. */
const AS_TYPED = html`autocapitalize="none" autocorrect="off" spellcheck="false"`;

export function passwordField({ language, failure }: Visit, kind: 'current-password' | 'new-password') {
  const { password, newPassword, reveal } = LOGIN_WORDS[language];
  const input = field(
    {
      name: 'password',
      ...(kind === 'new-password' ? newPassword : password),
      error: failure?.fields?.password,
    },
    html`type="password" autocomplete="${kind}" ${AS_TYPED}`,
  );
  return html`${input}<label class="reveal" hidden><input id="reveal" type="checkbox" />${reveal}</label>`;
}

type Form = { submit: string; fields: Markup[]; links?: [PageName, string][] };

export const form = (page: PageName, visit: Visit, { submit, fields, links }: Form) =>
  html`<form method="post" action="${urlOf(page, visit, visit.query.ticket)}">
      ${visit.failure && !visit.failure.fields && html`<p class="banner" role="alert">${visit.failure.message}</p>`}
      ${fields}
      <button type="submit">${submit}</button>
    </form>
    ${links && html`<nav>${links.map(([to, label]) => html`<a href="${urlOf(to, visit)}">${label}</a>`)}</nav>`}`;
