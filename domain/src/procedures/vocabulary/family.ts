import type { ClinicalDocument } from '../documents';

/** TUSS codes parted by spaces, their everyday name in Portuguese and English, and what they alone are called. */
type Variant = [codes: string, pt: string, en: string, called?: string];

/**
 * Procedures that members do not tell apart, the usual one first. Phrases are parted by commas.
 * The codes are from ANS table 22; all the words are model-labelled.
 */
export type Family = {
  /** Names and abbreviations. On a receipt, one of these means that the procedure was done. */
  called?: string;
  /** Complaints and neighbouring words, which lead to it in a search but prove nothing on a receipt. */
  soughtAs?: string;
  takesTooth?: true;
  documents?: ClinicalDocument[];
  variants: Variant[];
};
