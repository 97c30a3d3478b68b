import { useMemo } from 'react';
import { Button, SavePill } from '@/components';
import { Editor } from '@/features/editor/components/editor';
import type { ScreenProps } from '@/features/navigation/routes';
import { Gone } from './components/workspace';
import { keyframeDocument, snapshotAt } from './keyframes';
import { animations } from './store';

export function KeyframeScreen({ route: { params: place }, navigation }: ScreenProps<'Keyframe'>) {
  const document = useMemo(() => keyframeDocument(place), [place]);
  const exists = animations.useStore(() => snapshotAt(place) !== undefined);
  const status = animations.useSaveStatus(place.animationId);
  if (!exists) return <Gone title={place.title} />;
  return (
    <Editor document={document} title={place.title} status={<SavePill status={status} onRetry={animations.flush} />}>
      <Button label="Done" variant="primary" size="pill" className="ml-1 mr-2" onPress={navigation.goBack} />
    </Editor>
  );
}
