import { usePalette } from './palette';

/** Screens draw their own headers. */
export const useStackOptions = () => ({
  headerShown: false,
  contentStyle: { backgroundColor: usePalette().page },
});
