const DAY_SECONDS = 86_400;

/** A spreadsheet keeps 15 digits of a number, and makes up the rest. */
const KEPT_DIGITS = 15;

/** In a number format: quoted text, an escaped character, or a colour, a locale or padding. */
const LITERAL = /"(.*?)"|\\(.)|\[.*?\]|[_*]./g;
const LITERAL_OR_DIGIT = new RegExp(`${LITERAL.source}|0`, 'g');

/** As a Brazilian CSV would hold it. With a decimal comma, `1,234` is never taken for a thousand. */
export const plainNumber = (value: number) =>
  Math.abs(value) >= 10 ** KEPT_DIGITS
    ? value.toExponential(2).toUpperCase()
    : String(Number(value.toPrecision(KEPT_DIGITS))).replace('.', ',');

/** 731482 in `0000 0000 0000` is `0000 0073 1482`. The first place takes any digits that are over. */
function inMask(digits: string, mask: string, places: number) {
  const left = [...digits.padStart(places, '0')];
  let placesLeft = places;
  return mask.replace(LITERAL_OR_DIGIT, (token, quoted, escaped) =>
    token === '0' ? left.splice(0, left.length - --placesLeft).join('') : (quoted ?? escaped ?? ''),
  );
}

/** Writes the numbers of cells in one format. Only dates and masks of zeros change what a number means. */
export function numberWriter(code: string, dayZero: number) {
  // The first section is for positive numbers, and a `#` adds no digit.
  const format = code.replace(/;.*/, '').replace(/^#[^0]*/, '');
  const signs = format.replace(LITERAL, '');
  const isDate = /[dy]/i.test(signs);
  const isMask = /^0[0 ()./-]*0$/.test(signs) && !/^0+\.0+$/.test(format.replace(LITERAL, ' ').trim());
  const places = signs.replace(/[^0]/g, '').length;
  return (value: number) => {
    const day = isDate && new Date(dayZero + Math.round(value * DAY_SECONDS) * 1000).toJSON();
    if (day) return day.slice(0, 19).replace('T00:00:00', '');
    const text = plainNumber(value);
    return isMask && /^\d+$/.test(text) ? inMask(text, format, places) : text;
  };
}
