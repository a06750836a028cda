import { html, type Markup } from './html';

type Field = { name: string; label: string; hint?: string; value?: string; error?: string };

/** The label above, and the error in place of the hint. */
export function field({ name, label, hint, value, error }: Field, attributes: Markup) {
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
