// On a phone Reanimated runs when the first of these is drawn, which is after the card.
export * from './parts';
