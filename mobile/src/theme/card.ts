import { PALETTES } from '@dental/domain/look/palette';

/** The member's card looks the same in both themes. White text passes AA on every part of these. */
export const CARD_GROUNDS = {
  valid: { from: PALETTES.light.brand, to: '#043d3a' },
  invalid: { from: '#52606d', to: '#27303a' },
};

export const CARD_FAULT_FILL = PALETTES.light.alert;
