export const SPACING = [0, 2, 4, 8, 12, 16, 24, 32, 40, 48, 64, 80] as const;

export const RADII = { none: 0, control: 4, card: 8, overlay: 12, sheet: 16, pill: 9999 } as const;

export const TYPE_SCALE = {
  caption: { size: 12, line: 16, weight: '400' },
  label: { size: 14, line: 20, weight: '500' },
  body: { size: 16, line: 24, weight: '400' },
  heading: { size: 20, line: 28, weight: '600' },
  headline: { size: 24, line: 32, weight: '600' },
  title: { size: 28, line: 36, weight: '700' },
} as const;

export const DURATIONS_MS = { instant: 100, quick: 150, regular: 200, enter: 300, sheet: 400 } as const;
export const EMPHASIZED_CURVE = [0.05, 0.7, 0.1, 1] as const;
export const TOUCH_TARGET_PT = 48;
