import type { Mask } from 'react-native-mask-input';

const DIGIT = /\d/;

/**
 * Adds the slashes to digits as they are typed. Any other spelling, such as `1/3/2027` or a pasted `2027-03-01`,
 * is left whole for the parser: dropping its characters would change the date.
 */
export const dateMask: Mask = (text = '') =>
  /^(?:\d{0,8}|\d{2}\/\d{0,6})$/.test(text)
    ? [DIGIT, DIGIT, '/', DIGIT, DIGIT, '/', DIGIT, DIGIT, DIGIT, DIGIT]
    : [...text].map(() => /./);
