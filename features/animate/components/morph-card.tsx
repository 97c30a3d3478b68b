import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Banner, Button, Card, IconButton, SegmentedControl, showMenu, Switch, Text, Touchable } from '@/components';
import { isSameArt } from '@/features/editor/store/document';
import { push } from '@/features/navigation/routes';
import { swapKeyframes, updateKeyframe } from '@/flame/animation';
import type { Animation, Fractal } from '@/flame/schema';
import { EASING_OPTIONS, keyframeActions, type KeyframePlace } from '../keyframes';
import { editClip, setFields } from '../store';
import { SnapshotPicture } from './snapshot-picture';

function KeyframeTile({ label, place, snapshot }: { label: string; place: KeyframePlace; snapshot: Fractal }) {
  return (
    <Touchable
      label={place.title}
      className="flex-1 flex-row items-center gap-2.5"
      onPress={() => showMenu(place.title, keyframeActions(place))}
    >
      <SnapshotPicture snapshot={snapshot} size="small" className="w-16" />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="muted">
          Change
        </Text>
      </View>
    </Touchable>
  );
}

export function MorphCard({ animation: { id, motion, clips } }: { animation: Animation }) {
  const [{ id: clipId, keyframes }] = clips;
  const [start, end] = keyframes.map(({ fractalSnapshot }) => fractalSnapshot);
  const placeOf = (index: number, title: string): KeyframePlace => ({ animationId: id, clipId, index, title });
  const endPlace = placeOf(1, 'End keyframe');
  return (
    <>
      {isSameArt(start, end) && (
        <Banner icon={Pencil} tone="info" message="The end is a copy of the start.">
          <Button label="Edit the end" size="pill" onPress={() => push('Keyframe', endPlace)} />
        </Banner>
      )}
      <Card>
        <View className="flex-row items-center gap-1 py-1.5">
          <KeyframeTile label="Start" place={placeOf(0, 'Start keyframe')} snapshot={start} />
          <IconButton
            icon={ArrowLeftRight}
            label="Swap"
            tone="muted"
            onPress={() => editClip(id, clipId, swapKeyframes)}
          />
          <KeyframeTile label="End" place={endPlace} snapshot={end} />
        </View>
        <SegmentedControl
          label="Easing"
          options={EASING_OPTIONS}
          value={keyframes[0].easing}
          onChange={(easing) => editClip(id, clipId, (clip) => updateKeyframe(clip, 0, { easing }))}
        />
        <Switch
          label="There and back"
          caption="Returns to the start, so that it loops"
          value={motion === 'round-trip'}
          onChange={(loops) => setFields(id, { motion: loops ? 'round-trip' : 'morph' })}
        />
      </Card>
    </>
  );
}
