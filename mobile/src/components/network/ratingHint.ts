import type { ProviderDetail } from '@dental/domain/wire/network';
import { RATING_WORDS as WORDS } from '@/locales/network';

/** Why the member cannot rate, or what rating again does. */
export function ratingHint({ canRate, myRating, treatedDependent }: ProviderDetail) {
  if (myRating) return canRate ? WORDS.editHint : WORDS.notCounted;
  if (canRate) return undefined;
  return treatedDependent ? WORDS.patientOnly(treatedDependent) : WORDS.notYet;
}
