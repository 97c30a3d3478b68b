import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Icon, Picture } from '@/components';
import type { Fractal } from '@/flame/schema';
import { useThumbnail } from '../use-thumbnail';

interface FractalThumbnailProps {
  /** One that is in the library. */
  fractal: Fractal;
  className?: string;
  children?: ReactNode;
}

export function FractalThumbnail({ fractal, className, children }: FractalThumbnailProps) {
  const { uri, failed } = useThumbnail(fractal);
  return (
    <Picture uri={uri} className={cn('items-center justify-center', className)}>
      {failed && <Icon as={ImageOff} tone="muted" />}
      {children}
    </Picture>
  );
}
