import ImageDown from 'lucide-react-native/icons/image-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { View } from 'react-native';
import { attempt, Button, IconButton, showNotice } from '@/components';
import { currentSelection, useSettledFractal } from '@/features/editor/store';
import { ExportsButton } from '@/features/jobs/components/exports-button';
import { JobProgress } from '@/features/jobs/components/job-card';
import { formatDuration } from '@/features/jobs/format';
import { isUnfinished, jobs } from '@/features/jobs/store';
import { startStill } from '../still-job';
import { useEstimate } from '../use-estimate';

const start = () => attempt(() => startStill(currentSelection().fractal));

async function queueAnother(): Promise<void> {
  if (await start()) showNotice('Queued. It starts when the renders ahead of it are done.');
}

/** The Render button with its estimate, and while this fractal renders, the progress in its place. */
export function RenderBar() {
  const fractal = useSettledFractal();
  const unfinished = jobs.useAll().filter(isUnfinished);
  const oldest = unfinished.filter(({ type, sourceId }) => type === 'still' && sourceId === fractal.id).at(-1);
  const seconds = useEstimate(fractal, unfinished.length === 0);

  if (oldest) {
    return (
      <View className="min-h-12 flex-row items-center gap-1 pl-1">
        <JobProgress job={oldest} />
        <IconButton icon={ListPlus} label="Queue another render" onPress={queueAnother} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <Button
        label="Render PNG"
        detail={seconds === undefined ? undefined : `about ${formatDuration(seconds)}`}
        icon={ImageDown}
        variant="primary"
        size="bar"
        className="flex-1"
        onPress={start}
      />
      <ExportsButton />
    </View>
  );
}
