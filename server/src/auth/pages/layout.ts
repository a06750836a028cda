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

type Page = { title: string; hint: string; callHint?: string; body?: Markup };

export function layout({ insurer, language }: Reader, { title, hint, callHint, body }: Page) {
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
          <footer>
            <p>${callHint ?? words.help}</p>
            <a href="tel:${insurer.servicePhone}">${formatPhone(insurer.servicePhone)}</a>
            ${insurer.isDemo && html`<p>${words.demo}</p>`}
          </footer>
        </main>
        ${SCRIPT_ELEMENT}
      </body>
    </html>`;
}
