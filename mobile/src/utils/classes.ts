import { RADII, TYPE_SCALE } from '@dental/domain/look/scales';
import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-size': [{ text: Object.keys(TYPE_SCALE) }] },
  },
});

/** Joins classes, the later winning a clash. It builds a table on first use, so the card's parts use plain `clsx`. */
export const classes = (...names: ClassValue[]) => merge(clsx(names));
