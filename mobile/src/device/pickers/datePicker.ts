import { lazy, type ComponentType } from 'react';
import { TurboModuleRegistry } from 'react-native';
import type { DatePickerProps } from 'react-native-date-picker';

/** Null where its native module is missing, as in Expo Go: there the library throws as it loads. */
export const DatePicker: ComponentType<DatePickerProps> | null = TurboModuleRegistry.get('RNDatePicker')
  ? lazy(() => import('react-native-date-picker'))
  : null;
