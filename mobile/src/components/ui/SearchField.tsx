import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { COMMON_WORDS } from '@/locales/common';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = FieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: SearchFieldProps) {
  return (
    <Field
      isLabelHidden
      placeholder={props.label}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      leading={<Icon icon={Search} tone="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            tone="muted"
            label={COMMON_WORDS.clearSearch}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
