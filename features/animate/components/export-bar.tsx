import Film from 'lucide-react-native/icons/film';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import { useState } from 'react';
import { View } from 'react-native';
import { attempt, Button, Text } from '@/components';
import { JobCard } from '@/features/jobs/components/job-card';
import { isUnfinished } from '@/features/jobs/store';
import { push } from '@/features/navigation/routes';
import type { Animation } from '@/flame/schema';
import { startExport } from '../export/start-export';
import { useLatestExport } from '../export/status';
import { useEstimate } from '../export/use-estimate';
import type { Player } from '../preview/player';
import { usePlayerState } from '../preview/use-player';

/** The pinned main action, which turns into the export's progress, and then offers the finished video. */
export function ExportBar({ animation, player }: { animation: Animation; player: Player }) {
  const job = useLatestExport(animation.id);
  const isRunning = job !== undefined && isUnfinished(job);
  const [starting, setStarting] = useState(false);
  const previewPlays = usePlayerState(player, ({ rough }) => rough === 1);
  const estimate = useEstimate(animation, previewPlays && !isRunning && !starting);

  async function start(): Promise<void> {
    setStarting(true);
    await attempt(() => startExport(animation.id));
    setStarting(false);
  }

  if (isRunning) return <JobCard id={job.id} />;
  return (
    <>
      {job?.state === 'failed' && <JobCard id={job.id} />}
      <Text variant="caption" tone="muted" className="-mb-0.5 text-center">
        {estimate}
      </Text>
      <View className="flex-row gap-2">
        {job?.state === 'done' && (
          <Button
            label={job.fileName.endsWith('.zip') ? 'Open' : 'Watch'}
            icon={MonitorPlay}
            size="bar"
            onPress={() => push('Viewer', { jobId: job.id })}
          />
        )}
        <Button
          className="flex-1"
          label={animation.output === 'video' ? 'Export video' : 'Export frames'}
          icon={Film}
          variant="primary"
          size="bar"
          busy={starting}
          onPress={start}
        />
      </View>
    </>
  );
}
