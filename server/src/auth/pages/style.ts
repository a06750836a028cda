import { colorVariables, TEAL, type ColorScheme } from '@dental/domain/look/palette';
import { RADII, TOUCH_TARGET_PT, TYPE_SCALE } from '@dental/domain/look/scales';

const colors = (scheme: ColorScheme) =>
  Object.entries(colorVariables(scheme))
    .map(([name, color]) => `${name}: ${color};`)
    .join(' ');

/** In rem, so that the page follows the reader's text size. */
function font(variant: keyof typeof TYPE_SCALE) {
  const { size, line, weight } = TYPE_SCALE[variant];
  return `font: ${weight} ${size / 16}rem/${line / size} system-ui, -apple-system, Roboto, sans-serif;`;
}

export const STYLE = `
:root { color-scheme: light dark; ${colors('light')} }
@media (prefers-color-scheme: dark) { :root { ${colors('dark')} } }
* { box-sizing: border-box; margin: 0; }
body { ${font('body')} background: var(--page); color: var(--ink); overflow-wrap: anywhere; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; max-width: 26rem; margin: 0 auto;
  padding: clamp(16px, 5vh, 64px) 16px 24px; }
header, nav, footer, .field { display: grid; gap: 4px; }
form { display: grid; gap: 16px; }
.mark { width: 48px; height: 48px; margin: 0 0 8px -6px; fill: ${TEAL}; }
.smile { fill: none; stroke: var(--page); stroke-linecap: round; }
.eyebrow { ${font('label')} color: var(--brand); }
h1 { ${font('title')} font-size: min(${TYPE_SCALE.title.size / 16}rem, 13vw); text-wrap: balance; }
label { ${font('label')} }
.muted, .note, footer { color: var(--muted); }
.note, footer { ${font('label')} font-weight: 400; }
input, button, nav a { min-height: ${TOUCH_TARGET_PT}px; width: 100%; padding: 8px 12px; font: inherit;
  border: 1px solid transparent; border-radius: ${RADII.control}px; }
input { border-color: var(--field-line); background: var(--recessed); color: inherit; }
input::placeholder { color: var(--muted); }
input[aria-invalid] { border-color: var(--alert); }
input[aria-invalid] + .note { color: var(--alert); }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }
.field input:focus-visible { outline-offset: -1px; }
.field input[aria-invalid]:focus-visible { outline-color: var(--alert); }
.reveal:not([hidden]) { display: flex; align-items: center; gap: 8px; min-height: ${TOUCH_TARGET_PT}px; margin: -12px 0;
  font-weight: 400; color: var(--muted); }
.reveal input { flex: none; width: 1.25rem; height: 1.25rem; min-height: 0; accent-color: var(--brand); }
button { margin-top: 8px; background: var(--brand); color: var(--on-fill); font-weight: 600; cursor: pointer; }
a { color: var(--brand); }
nav { margin-top: -12px; }
nav a { display: grid; place-content: center; text-align: center; font-weight: 600; text-decoration: none; }
nav a:first-child, nav a:hover { background: var(--brand-tint); }
button:active, a:active { opacity: 0.8; }
button[aria-busy] { opacity: 0.6; cursor: progress; }
.banner { ${font('label')} padding: 12px; border-radius: ${RADII.card}px; background: var(--brand-tint); }
.banner[role='alert'] { background: var(--alert-tint); color: var(--alert); }
footer { justify-items: center; gap: 0; padding-top: 16px; border-top: 1px solid var(--line); text-align: center; }
footer h2 { ${font('body')} font-weight: 600; color: var(--ink); margin-bottom: 4px; }
footer a { padding: 12px; ${font('body')} font-weight: 600; }
`;
