import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { EmptyState, Header, Picture, Screen, ScrollingGrid } from '@/components';
import { LibraryCard } from '@/features/library/components/library-card';
import { push, type ScreenProps } from '@/features/navigation/routes';
import { useFileUri } from '@/hooks/use-file-uri';
import { useLayout } from '@/hooks/use-layout';
import { JobCard, SAVE_LOOK } from './components/job-card';
import { askToDeleteExport, saveExport } from './delivery';
import { formatOf } from './format';
import { jobs, posterPath, type Job } from './store';

function ExportTile({ job }: { job: Job }) {
  const poster = useFileUri(posterPath(job.id));
  return (
    <LibraryCard
      record={job}
      badge={`${formatOf(job)} ${job.width} × ${job.height}`}
      actions={[
        { ...SAVE_LOOK, run: () => saveExport(job) },
        { label: 'Delete', icon: Trash, destructive: true, run: () => askToDeleteExport(job) },
      ]}
      onOpen={() => push('Viewer', { jobId: job.id })}
    >
      <Picture uri={poster ?? undefined} className="w-full rounded-none" />
    </LibraryCard>
  );
}

export function ExportsScreen({ navigation }: ScreenProps<'Exports'>) {
  const all = jobs.useAll();
  const done = all.filter(({ state }) => state === 'done');
  const inOrderOfRunning = all.filter(({ state }) => state !== 'done' && state !== 'cancelled').reverse();
  const { columns, wide } = useLayout();
  return (
    <Screen bottomInset>
      <Header title="Exports" onBack={navigation.goBack} />
      {done.length + inOrderOfRunning.length > 0 ? (
        <ScrollingGrid
          items={done}
          columns={wide ? columns + 1 : columns}
          keyOf={({ id }) => id}
          renderItem={(job) => <ExportTile job={job} />}
          ListHeaderComponent={
            <View>
              {inOrderOfRunning.map(({ id }) => (
                <View key={id} className="p-1.5">
                  <JobCard id={id} />
                </View>
              ))}
            </View>
          }
        />
      ) : (
        <EmptyState
          icon={Images}
          title="No exports yet"
          message="Open a fractal and choose Render or Animate. What you export is kept here."
        />
      )}
    </Screen>
  );
}
