import { digitsOf } from '@dental/domain/input/display';
import type { Mask } from 'react-native-mask-input';

const shapeOf = (pattern: string) => [...pattern].map((mark) => (mark === '0' ? /\d/ : mark));

/** The first pattern with room for every digit. Text that fits none stays as typed: cutting it would change it. */
const fitting =
  (patterns: string[], fitsNone?: RegExp): Mask =>
  (text = '') => {
    const pattern = patterns.find((shape) => digitsOf(shape).length >= digitsOf(text).length);
    return pattern && !fitsNone?.test(text) ? shapeOf(pattern) : text.split('').map(() => /./);
  };

export const CEP_MASK = fitting(['00000-000']);

/** A number that starts with a country code or a trunk zero is tidied when it is saved. */
export const PHONE_MASK = fitting(['(00) 0000-0000', '(00) 00000-0000'], /\+|^\D*0/);
