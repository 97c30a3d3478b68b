import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { attempt, Button, Icon, IconButton, Picture, ProgressBar, Text, Touchable } from '@/components';
import { useFileUri } from '@/hooks/use-file-uri';
import { useTimeAgo } from '@/hooks/use-time-ago';
import { sharing } from '@/services/sharing';
import { push } from '../../navigation/routes';
import { saveExport } from '../delivery';
import { describeOutput, formatDuration, formatOf } from '../format';
import { cancelJob } from '../queue';
import { deleteJob, isUnfinished, jobs, posterPath, useProgress, type Job, type Progress } from '../store';

function statusOf({ state }: Job, progress?: Progress): string {
  if (!progress) return 'Rendering in another tab';
  if (state === 'queued') return 'Queued';
  if (progress.paused) return 'Paused';
  const left = progress.secondsLeft === undefined ? '' : ` · ${formatDuration(progress.secondsLeft)} left`;
  return `${Math.floor(100 * progress.share)}%${left}`;
}

/** An unfinished job's bar, time left and Cancel button. */
export function JobProgress({ job }: { job: Job }) {
  const progress = useProgress((all) => all[job.id]);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <View className="flex-1 gap-1.5">
        <Text variant="label" numberOfLines={1} style={{ fontVariant: ['tabular-nums'] }}>
          {statusOf(job, progress)}
        </Text>
        <ProgressBar label={`Rendering ${job.name}`} value={progress?.share ?? 0} />
      </View>
      {progress && <Button label="Cancel" size="pill" onPress={() => cancelJob(job.id)} />}
    </View>
  );
}

export const SAVE_LOOK = sharing.hasShareSheet
  ? { icon: Share, label: 'Save or share' }
  : { icon: Download, label: 'Download' };

function Finished({ job }: { job: Job }) {
  const poster = useFileUri(posterPath(job.id));
  const when = useTimeAgo(job.updatedAt);
  return (
    <>
      <Touchable
        label={`View ${job.name}`}
        className="flex-1 flex-row items-center gap-3"
        onPress={() => push('Viewer', { jobId: job.id })}
      >
        <Picture uri={poster ?? undefined} className="w-16" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {job.name}
          </Text>
          <Text variant="caption" tone="muted">
            {formatOf(job)} · {describeOutput(job)}
          </Text>
          <Text variant="caption" tone={job.notice ? 'warning' : 'muted'}>
            {job.notice ?? when}
          </Text>
        </View>
      </Touchable>
      <IconButton {...SAVE_LOOK} onPress={() => attempt(() => saveExport(job))} />
    </>
  );
}

function Failed({ job }: { job: Job }) {
  return (
    <>
      <View className="w-16 items-center">
        <Icon as={CircleAlert} size={24} tone="danger" />
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {job.name}
        </Text>
        <Text variant="caption" tone="danger">
          Failed. {job.error}
        </Text>
      </View>
      <IconButton icon={X} label="Dismiss" tone="muted" onPress={() => attempt(() => deleteJob(job.id))} />
    </>
  );
}

/** A job in whatever state it is. A cancelled or deleted one shows nothing. */
export function JobCard({ id }: { id: string }) {
  const job = jobs.useRecord(id);
  if (!job || job.state === 'cancelled') return null;
  if (isUnfinished(job)) {
    return (
      <View className="rounded-xl bg-tile px-3.5 pb-1.5 pt-3">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {job.name} · {job.width} × {job.height}
        </Text>
        <View className="min-h-11 flex-row">
          <JobProgress job={job} />
        </View>
      </View>
    );
  }
  return (
    <View className="min-h-16 flex-row items-center gap-3 rounded-xl bg-tile p-2">
      {job.state === 'done' ? <Finished job={job} /> : <Failed job={job} />}
    </View>
  );
}
