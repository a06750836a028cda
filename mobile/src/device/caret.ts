import type { TextInputChangeEvent } from 'react-native';

/** A phone's text field keeps its caret by itself when a mask rewrites the text. */
export function keepCaret(_change: TextInputChangeEvent, _shown: string) {}
