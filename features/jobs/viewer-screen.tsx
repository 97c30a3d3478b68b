import { useVideoPlayer, VideoView } from 'expo-video';
import FileArchive from 'lucide-react-native/icons/file-archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { attempt, Banner, Button, EmptyState, Header, IconButton, Loading, Screen, Text } from '@/components';
import { useFileUri } from '@/hooks/use-file-uri';
import { mediaTypeOf } from '@/services/files/media-type';
import type { ScreenProps } from '../navigation/routes';
import { SAVE_LOOK } from './components/job-card';
import { ZoomablePicture } from './components/zoomable-picture';
import { askToDeleteExport, saveExport } from './delivery';
import { describeOutput } from './format';
import { jobs, outputPath, type Job } from './store';

function Video({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
  });
  return <VideoView player={player} nativeControls playsInline style={{ flex: 1, width: '100%', minHeight: 0 }} />;
}

function Content({ job }: { job?: Job }) {
  const uri = useFileUri(job && outputPath(job));
  if (!job || uri === null)
    return <EmptyState icon={ImageOff} title="This export is gone" message="Render it again to get it back." />;
  if (!uri) return <Loading label="Opening the export" />;
  const [kind] = mediaTypeOf(job.fileName).split('/');
  if (kind === 'image') return <ZoomablePicture uri={uri} label={job.name} width={job.width} height={job.height} />;
  if (kind === 'video') return <Video uri={uri} />;
  return <EmptyState icon={FileArchive} title={job.fileName} message="Save it to open the frames in another app." />;
}

export function ViewerScreen({ navigation, route }: ScreenProps<'Viewer'>) {
  const job = jobs.useRecord(route.params.jobId);
  return (
    <Screen bottomInset>
      <Header
        title={job?.name ?? 'Export'}
        onBack={navigation.goBack}
        status={
          job && (
            <Text variant="caption" tone="muted">
              {describeOutput(job)}
            </Text>
          )
        }
      >
        {job && (
          <IconButton
            icon={Trash}
            label="Delete export"
            onPress={() => attempt(async () => (await askToDeleteExport(job)) && navigation.goBack())}
          />
        )}
      </Header>
      <Content job={job} />
      {job && (
        <View className="w-full max-w-lg self-center gap-3 px-4 py-3">
          {job.notice && <Banner icon={Info} message={job.notice} />}
          <Button {...SAVE_LOOK} variant="primary" size="bar" onPress={() => attempt(() => saveExport(job))} />
        </View>
      )}
    </Screen>
  );
}
