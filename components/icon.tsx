import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export type Glyph = LucideIcon;

interface IconProps {
  /** Import each icon alone, from `lucide-react-native/icons/<name>`. */
  as: Glyph;
  size?: number;
  tone?: ColorName;
}

export function Icon({ as: Shape, size = 20, tone = 'ink' }: IconProps) {
  return <Shape size={size} color={useColors()[tone]} strokeWidth={size > 24 ? 1.5 : 1.9} aria-hidden />;
}
