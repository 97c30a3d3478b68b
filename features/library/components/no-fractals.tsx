import { Image } from 'expo-image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { attempt, Button, EmptyState, Loading } from '@/components';
import { fractals } from '../store';
import type { useStarters } from '../use-library-screen';

const MARK = (
  <View aria-hidden className="-my-7">
    <Image source={require('../../../assets/mark.png')} style={{ width: 200, height: 200 }} />
  </View>
);

/** The Library while it has nothing to show: loading, unreadable, or empty. */
export function NoFractals({ starters, running }: ReturnType<typeof useStarters>) {
  const phase = fractals.useStore((state) => state.phase);
  if (phase === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="The library could not be read"
        message="Nothing has been changed or deleted."
      >
        <Button label="Try again" variant="primary" onPress={() => attempt(fractals.load)} />
      </EmptyState>
    );
  }
  if (phase !== 'loaded') return <Loading label="Opening the library" />;

  const [main, second, third, ...others] = starters.map(({ label, icon, disabled, run }) => ({
    label,
    icon,
    disabled,
    busy: running?.label === label,
    onPress: run,
  }));
  return (
    <EmptyState
      icon={MARK}
      title="Create your first fractal"
      message="Start from a surprise, a script or a clean slate."
    >
      <Button {...main} variant="primary" size="bar" />
      <View className="flex-row gap-2">
        <Button {...second} className="flex-1" />
        <Button {...third} className="flex-1" />
      </View>
      <View className="flex-row flex-wrap justify-center">
        {others.map((other) => (
          <Button key={other.label} {...other} icon={undefined} variant="ghost" />
        ))}
      </View>
    </EmptyState>
  );
}
