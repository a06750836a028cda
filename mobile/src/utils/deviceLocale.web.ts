// expo-localization would load the browser's whole Intl data before the first screen.
export const deviceLocale = () => navigator.language;
