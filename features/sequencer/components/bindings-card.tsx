import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { attempt, Card, IconButton, NumberField, Row, Text } from '@/components';
import { editClip } from '@/features/animate/store';
import { bind, bindableAt, bindablesOfClip, bindingProblem, newBinding, unbind } from '@/flame/animation';
import type { Clip, CurveBinding } from '@/flame/schema';
import type { ClipProps } from './clip-cards';
import { pickParameter } from './pick-parameter';

const ENDS = [
  ['min', 'Min'],
  ['max', 'Max'],
] as const;

function BindingRow({ animation, clip, binding }: ClipProps & { binding: CurveBinding }) {
  const edit = (change: (clip: Clip) => Clip): boolean => editClip(animation.id, clip.id, change);
  const bindable = bindableAt(clip, binding.path);
  const problem = bindingProblem(clip, binding);
  const label = bindable?.label ?? 'Missing parameter';
  return (
    <View role="group" aria-label={label}>
      <Row label={label} caption={problem ?? bindable?.owner} tone={problem ? 'danger' : 'ink'}>
        <IconButton
          icon={X}
          label="Unbind"
          tone="muted"
          className="-mr-2.5"
          onPress={() => edit((old) => unbind(old, binding.path))}
        />
      </Row>
      {bindable && (
        <View className="flex-row gap-2">
          {ENDS.map(([end, name]) => (
            <NumberField
              key={end}
              label={name}
              prefix={name}
              className="flex-1"
              whole={bindable.whole}
              value={binding[end]}
              onCommit={(value) => edit((old) => bind(old, { ...binding, [end]: value }))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** The selected clip's parameters that follow the audio curve. */
export function BindingsCard({ animation, clip }: ClipProps) {
  async function add(): Promise<void> {
    const free = bindablesOfClip(clip).filter(({ path }) => clip.bindings.every((binding) => binding.path !== path));
    const chosen = await pickParameter(free);
    if (chosen) editClip(animation.id, clip.id, (old) => bind(old, newBinding(chosen)));
  }
  return (
    <Card
      title="Follows the curve"
      caption={`Clip ${animation.clips.indexOf(clip) + 1}`}
      actions={<IconButton icon={Plus} label="Bind a parameter" onPress={() => attempt(add)} />}
    >
      {clip.bindings.length === 0 && (
        <Text tone="muted">Bind a parameter, and it moves from its min in silence to its max at the loudest.</Text>
      )}
      {clip.bindings.map((binding) => (
        <BindingRow key={binding.path} {...{ animation, clip, binding }} />
      ))}
    </Card>
  );
}
