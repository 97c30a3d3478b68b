import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../controls/button';
import { Icon } from '../icon';
import { Text } from '../text';
import { Input, type InputProps } from './input';

export const FIELD_FRAME =
  'rounded-lg bg-well web:focus-within:ring-1 web:focus-within:ring-inset web:focus-within:ring-muted';

interface TextFieldProps extends InputProps {
  error?: string;
  /** Where a title beside it already says what it is. */
  hideLabel?: boolean;
}

export function TextField({ error, hideLabel, className, style, ...input }: TextFieldProps) {
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="caption" tone="muted">
          {input.label}
        </Text>
      )}
      <View className={cn(FIELD_FRAME, 'px-3')}>
        <Input style={[input.multiline && { paddingVertical: 10, textAlignVertical: 'top' }, style]} {...input} />
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

interface SearchFieldProps {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
  className?: string;
}

export function SearchField({ label, value, onChange, className }: SearchFieldProps) {
  return (
    <View className={cn(FIELD_FRAME, 'flex-row items-center gap-2 rounded-segment pl-3', className)}>
      <Icon as={Search} size={18} tone="muted" />
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1 }}
      />
      {value ? <IconButton icon={X} label="Clear search" tone="muted" onPress={() => onChange('')} /> : null}
    </View>
  );
}

/** Whether `text` holds every word of a search, in any case and order. */
export function matchesSearch(text: string, search: string): boolean {
  const haystack = text.toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
