import Film from 'lucide-react-native/icons/film';
import { useState } from 'react';
import { attempt, Button, Text } from '@/components';
import { JobCard } from '@/features/jobs/components/job-card';
import { isUnfinished } from '@/features/jobs/store';
import type { Animation } from '@/flame/schema';
import { startExport } from '../export/start-export';
import { useLatestExport } from '../export/status';
import { useEstimate } from '../export/use-estimate';
import type { Player } from '../preview/player';
import { usePlayerState } from '../preview/use-player';

/** The pinned main action, which turns into the export's progress. */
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
      <Text variant="caption" tone="muted" className="-mb-0.5 text-center">
        {estimate}
      </Text>
      <Button
        label={animation.output === 'video' ? 'Export video' : 'Export frames'}
        icon={Film}
        variant="primary"
        size="bar"
        busy={starting}
        onPress={start}
      />
    </>
  );
}

/** The last export, to play, save or share; or why it failed. */
export function LastExport({ animation }: { animation: Animation }) {
  const job = useLatestExport(animation.id);
  return job && !isUnfinished(job) ? <JobCard id={job.id} /> : null;
}
