import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface PictureProps {
  /** Without one, the well shows through. */
  uri?: string;
  fit?: 'cover' | 'contain';
  /** Gives the size; a square with rounded corners unless it says otherwise. */
  className?: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function Picture({ uri, fit = 'cover', className, children }: PictureProps) {
  return (
    <View className={cn('aspect-square overflow-hidden rounded-lg bg-well', className)}>
      {uri ? (
        <View aria-hidden className="absolute inset-0">
          <Image source={{ uri }} contentFit={fit} cachePolicy="memory" style={{ flex: 1 }} />
        </View>
      ) : null}
      {children}
    </View>
  );
}
