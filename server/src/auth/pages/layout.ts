import { createHash } from 'node:crypto';
import { formatPhone } from '@dental/domain/input/display';
import { MARK } from '@dental/domain/look/mark';
import { LANGUAGE_TAGS, type Language } from '@dental/domain/text/language';
import type { Insurer } from '@dental/domain/wire/session';
import { LOGIN_WORDS } from '../text';
import { html, Markup } from './html';
import { SCRIPT } from './script';
import { STYLE } from './style';

const sourceOf = (inline: string) => `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;

/** What a content policy must allow for these pages. */
export const LAYOUT_DIRECTIVES = [
  `style-src ${sourceOf(STYLE)}`,
  `script-src ${sourceOf(SCRIPT)}`,
  'img-src data:',
];

const STYLE_ELEMENT = new Markup(`<style>${STYLE}</style>`);
const SCRIPT_ELEMENT = new Markup(`<script>${SCRIPT}</script>`);

export type Reader = { insurer: Insurer; language: Language };

type Page = {
  title: string;
  hint: string;
  body?: Markup;
  callHint?: string;
  /** Why the member may be unable to go on. Everyone reads it alike, so it tells no customer from a stranger. */
  stuck?: { title: string; causes: string };
};

const phoneLink = (phone: string, label = '') =>
  html`<a href="tel:${phone}">${label} ${formatPhone(phone)}</a>`;

function contactOptions({ insurer, language }: Reader, { callHint, stuck }: Page) {
  const { servicePhone, ombudsmanPhone } = insurer;
  const words = LOGIN_WORDS[language];
  if (!stuck)
    return html`<p>${callHint ?? words.help}</p>
      ${phoneLink(servicePhone)}`;
  return html`<h2>${stuck.title}</h2>
    <p>${stuck.causes}</p>
    ${phoneLink(servicePhone, words.service)} ${phoneLink(ombudsmanPhone, words.ombudsman)}`;
}

export function layout(reader: Reader, page: Page) {
  const { insurer, language } = reader;
  const { title, hint, body } = page;
  const words = LOGIN_WORDS[language];
  return html`<!doctype html>
    <html lang="${LANGUAGE_TAGS[language]}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${insurer.name}</title>
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <main>
          <header>
            <svg class="mark" viewBox="${MARK.viewBox}" aria-hidden="true">
              <path d="${MARK.tooth}" />
              <path class="smile" d="${MARK.smile}" stroke-width="${MARK.smileWidth}" />
            </svg>
            <p class="eyebrow">${insurer.name}</p>
            <h1>${title}</h1>
            <p class="muted">${hint}</p>
          </header>
          ${body}
          <footer>${contactOptions(reader, page)} ${insurer.isDemo && html`<p>${words.demo}</p>`}</footer>
        </main>
        ${SCRIPT_ELEMENT}
      </body>
    </html>`;
}

/** For a link that the app did not make, and for a fault. */
export const deadEndPage = (reader: Reader, reason: string) =>
  layout(reader, {
    ...LOGIN_WORDS[reader.language].deadEnd,
    body: html`<p class="banner" role="alert">${reason}</p>`,
  });
