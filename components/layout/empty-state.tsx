import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { Icon, type Glyph } from '../icon';
import { Text } from '../text';

interface EmptyStateProps {
  /** An icon on a disc, or a picture in the disc's place. */
  icon: Glyph | ReactElement;
  title: string;
  /** One sentence that says what to do next. */
  message?: string;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-6 py-6">
      {isValidElement(icon) ? (
        icon
      ) : (
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-tile">
          <Icon as={icon as Glyph} size={40} tone="muted" />
        </View>
      )}
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-xs text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-4 w-full max-w-xs gap-2">{children}</View> : null}
    </ScrollView>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View className="flex-1 items-center justify-center p-4">
      <ActivityIndicator aria-label={label} color={useColors().muted} />
    </View>
  );
}
