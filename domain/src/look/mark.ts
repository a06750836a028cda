/** The product's mark on a 48-point grid: a filled tooth, with a smile stroked across it. */
export const MARK = {
  viewBox: '0 0 48 48',
  tooth:
    'M24 8.6C20.8 8.6 19 6 14.8 6 9.4 6 6 10.3 6 16c0 5.6 2.9 8.6 3.9 13.7C11.2 36.4 12.7 43 16.7 43c4.6 0 2.9-11 7.3-11s2.7 11 7.3 11c4 0 5.5-6.6 6.8-13.3C39.1 24.6 42 21.6 42 16c0-5.7-3.4-10-8.8-10C29 6 27.2 8.6 24 8.6Z',
  smile: 'M16.5 19c1.7 3 4.4 4.5 7.5 4.5s5.8-1.5 7.5-4.5',
  smileWidth: 3,
} as const;
