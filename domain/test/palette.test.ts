import { describe, expect, test } from 'vitest';
import { PALETTES } from '../src/look/palette';

const GROUNDS = ['page', 'recessed', 'card'];
const TONES = ['brand', 'accent', 'success', 'warning', 'alert'];

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour of layers painted over one another, the opaque one first. */
const painted = (layers) =>
  layers.map(channels).reduce((under, over) => {
    const alpha = over[3] ?? 1;
    return under.map((value, index) => value * (1 - alpha) + over[index] * alpha);
  });

// WCAG 2.2's relative luminance and contrast ratio.
function luminance(rgb) {
  const [r, g, b] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink, ...backgrounds) {
  const pair = [luminance(channels(ink)), luminance(painted(backgrounds))];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

test('the measure gives the known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#000000', '#ffffffff')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('the %s palette meets WCAG AA', (scheme) => {
  const ratio = (...roles) => contrast(...roles.map((role) => PALETTES[scheme][role]));

  test.each(GROUNDS)('for text and field borders on %s', (ground) => {
    for (const ink of ['ink', 'muted', ...TONES]) expect(ratio(ink, ground), ink).toBeGreaterThanOrEqual(4.5);
    expect(ratio('field-line', ground)).toBeGreaterThanOrEqual(3);
  });

  test.each(TONES)('on a fill and on a tint of %s', (tone) => {
    expect(ratio('on-fill', tone)).toBeGreaterThanOrEqual(4.5);
    for (const ground of GROUNDS) {
      for (const ink of [tone, 'ink', 'muted']) {
        expect(ratio(ink, ground, `${tone}-tint`), `${ink} over ${ground}`).toBeGreaterThanOrEqual(4.5);
      }
    }
  });

  test('on a neutral chip', () => expect(ratio('ink', 'line')).toBeGreaterThanOrEqual(4.5));
});
