import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';
import { MOTION } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { Row, type RowProps } from '../layout/row';
import { MotionView } from '../motion-view';

interface SwitchProps extends Pick<RowProps, 'label' | 'caption' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled row, all of which flips the switch. */
export function Switch({ value, onChange, ...row }: SwitchProps) {
  const colors = useColors();
  return (
    <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View className={cn('h-7 w-12 rounded-full p-[3px]', value ? 'bg-primary' : 'bg-track')}>
        <MotionView
          animate={{ translateX: value ? 20 : 0 }}
          duration={MOTION.toggle}
          style={{ width: 22, height: 22, borderRadius: 11, backgroundColor: value ? colors['on-primary'] : 'white' }}
        />
      </View>
    </Row>
  );
}
