import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { attempt, Card, IconButton, NumberField, Row, SegmentedControl, showMenu, Touchable } from '@/components';
import { pickSnapshot } from '@/features/animate/actions';
import { SnapshotPicture } from '@/features/animate/components/snapshot-picture';
import { EASING_OPTIONS, keyframeActions } from '@/features/animate/keyframes';
import { editAnimation, editClip } from '@/features/animate/store';
import { addKeyframe, deleteClip, deleteKeyframe, resizeClip, updateKeyframe } from '@/flame/animation';
import { ANIMATION_LIMITS, LIMITS, type Animation, type Clip } from '@/flame/schema';

export interface ClipProps {
  animation: Animation;
  clip: Clip;
}

function KeyframeRow({ animation, clip, index }: ClipProps & { index: number }) {
  const { t, easing, fractalSnapshot } = clip.keyframes[index];
  const title = `Keyframe ${index + 1}`;
  const edit = (change: (clip: Clip) => Clip): boolean => editClip(animation.id, clip.id, change);
  const actions = [
    ...keyframeActions({ animationId: animation.id, clipId: clip.id, index, title }),
    { label: 'Delete', icon: Trash, destructive: true, run: () => edit((old) => deleteKeyframe(old, index)) },
  ];
  return (
    <View role="group" aria-label={title} className="flex-row items-center gap-2.5">
      <Touchable label={`Change keyframe ${index + 1}`} onPress={() => showMenu(title, actions)}>
        <SnapshotPicture snapshot={fractalSnapshot} size="small" className="w-12" />
      </Touchable>
      <NumberField
        label="Time"
        unit="s"
        step={0.1}
        value={t}
        limits={{ min: 0, max: clip.duration }}
        onCommit={(time) => edit((old) => updateKeyframe(old, index, { t: time }))}
      />
      {index + 1 < clip.keyframes.length && (
        <SegmentedControl
          label="Easing"
          className="flex-1"
          options={EASING_OPTIONS}
          value={easing}
          onChange={(next) => edit((old) => updateKeyframe(old, index, { easing: next }))}
        />
      )}
    </View>
  );
}

/** The selected clip's place and keyframes. */
export function ClipCards({ animation, clip }: ClipProps) {
  const edit = (change: (clip: Clip) => Clip): boolean => editClip(animation.id, clip.id, change);
  async function add(): Promise<void> {
    const snapshot = await pickSnapshot('Add a keyframe');
    if (snapshot) edit((old) => addKeyframe(old, snapshot));
  }
  return (
    <>
      <Card title="Keyframes" actions={<IconButton icon={Plus} label="Add a keyframe" onPress={() => attempt(add)} />}>
        {clip.keyframes.map((_, index) => (
          <KeyframeRow key={`${clip.id}/${index}`} {...{ animation, clip, index }} />
        ))}
      </Card>
      <Card
        title={`Clip ${animation.clips.indexOf(clip) + 1}`}
        actions={
          <IconButton
            icon={Trash}
            label="Delete the clip"
            tone="muted"
            onPress={() => editAnimation(animation.id, (old) => deleteClip(old, clip.id))}
          />
        }
      >
        <Row label="Starts at">
          <NumberField
            label="Starts at"
            unit="s"
            step={0.1}
            className="w-24"
            value={clip.start}
            limits={{ min: 0, max: LIMITS.sequenceSeconds.max }}
            onCommit={(start) => edit((old) => ({ ...old, start }))}
          />
        </Row>
        <Row label="Duration">
          <NumberField
            label="Duration"
            unit="s"
            step={0.1}
            className="w-24"
            value={clip.duration}
            limits={ANIMATION_LIMITS.clipSeconds}
            onCommit={(seconds) => edit((old) => resizeClip(old, seconds))}
          />
        </Row>
      </Card>
    </>
  );
}
