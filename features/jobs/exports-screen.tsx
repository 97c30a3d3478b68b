import Images from 'lucide-react-native/icons/images';
import { EmptyState, Header, Screen, ScrollingGrid } from '@/components';
import { useLayout } from '@/hooks/use-layout';
import type { ScreenProps } from '../navigation/routes';
import { JobCard } from './components/job-card';
import { jobs } from './store';

export function ExportsScreen({ navigation }: ScreenProps<'Exports'>) {
  const shown = jobs.useAll().filter(({ state }) => state !== 'cancelled');
  const { columns } = useLayout();
  return (
    <Screen bottomInset>
      <Header title="Exports" onBack={navigation.goBack} />
      {shown.length > 0 ? (
        <ScrollingGrid
          items={shown}
          columns={columns - 1}
          keyOf={({ id }) => id}
          renderItem={({ id }) => <JobCard id={id} />}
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
