/** A column that stays readable on a tablet. */
export const PAGE_COLUMN = 'w-full max-w-[640px] self-center';
export const PAGE_WIDTH_PT = 640;
