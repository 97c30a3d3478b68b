import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../controls/button';
import { Text } from '../text';

interface HeaderProps {
  title: string;
  /** A pushed screen has a back button and a smaller title. */
  onBack?(): void;
  /** A status pill, under a pushed screen's title. */
  status?: ReactNode;
  /** The actions at the end. */
  children?: ReactNode;
}

export function Header({ title, onBack, status, children }: HeaderProps) {
  return (
    <View className={cn('min-h-14 flex-row items-center pr-2', onBack ? 'pl-1' : 'pl-5 pt-2')}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <View className="flex-1 items-start gap-0.5 pr-2">
        <Text
          variant={onBack ? 'heading' : 'title'}
          className={cn('max-w-full', onBack && 'text-base leading-5')}
          numberOfLines={1}
        >
          {title}
        </Text>
        {status}
      </View>
      {children}
    </View>
  );
}
