import { View } from 'react-native';
import { Badge } from '@/components';
import type { Player } from '@/features/animate/preview/player';
import { usePlayerState } from '@/features/animate/preview/use-player';
import { bindableAt, boundValue, shownAt, type Curve } from '@/flame/animation';
import type { Animation } from '@/flame/schema';

/** What the curve makes of each bound parameter in the frame that is showing. */
export function BoundValues({ animation, player, curve }: { animation: Animation; player: Player; curve: Curve }) {
  const { clip, frame } = shownAt(
    animation,
    usePlayerState(player, (state) => state.frame),
  );
  return (
    <View testID="bound-values" pointerEvents="none" className="absolute left-1.5 top-1.5 items-start gap-1">
      {clip.bindings.map((binding) => {
        const bindable = bindableAt(clip, binding.path);
        const label = bindable
          ? `${bindable.label} ${boundValue(binding, curve(frame), bindable).toFixed(2)}`
          : 'Missing parameter';
        return <Badge key={binding.path} label={label} />;
      })}
    </View>
  );
}
