import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { Text } from '../text';

interface CardProps {
  title?: string;
  /** Muted text after the title. */
  caption?: string;
  /** Icon buttons at the end of the title line. */
  actions?: ReactNode;
  /** Lets the title fold the card, and says how it starts. */
  fold?: 'open' | 'closed';
  className?: string;
  children?: ReactNode;
}

export function Card({ title, caption, actions, fold, className, children }: CardProps) {
  const [open, setOpen] = useState(fold !== 'closed');
  const titleLayout = 'min-h-11 flex-1 flex-row items-center gap-2';
  const heading = (
    <>
      <Text variant="label" role="heading" className="shrink font-semibold" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" tone="muted" className="flex-1" numberOfLines={1}>
        {caption}
      </Text>
    </>
  );
  return (
    <View role="group" aria-label={title} className={cn('rounded-xl bg-tile px-3.5', className)}>
      {title ? (
        <View className="flex-row items-center">
          {fold ? (
            <Touchable label={title} aria-expanded={open} className={titleLayout} onPress={() => setOpen(!open)}>
              {heading}
              <Icon as={open ? ChevronUp : ChevronDown} size={18} tone="muted" />
            </Touchable>
          ) : (
            <View className={titleLayout}>{heading}</View>
          )}
          {actions ? <View className="-mr-2.5 flex-row items-center">{actions}</View> : null}
        </View>
      ) : null}
      {open && children ? <View className={cn('gap-1.5', title ? 'pb-3' : 'py-2')}>{children}</View> : null}
    </View>
  );
}
