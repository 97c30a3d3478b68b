import Cpu from 'lucide-react-native/icons/cpu';
import Gpu from 'lucide-react-native/icons/gpu';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { Icon, messageOf, Row, Slider } from '@/components';
import { DeviceChoice } from '@/features/gpu';
import { engine } from '@/services/engine';
import { detectGpus } from '@/services/gpu';
import { useSettings } from '../store';
import { useAnswer } from '../use-answer';

const askEngine = () => engine.call('configure', {});

function ThreadsRow() {
  const chosen = useSettings(({ threads }) => threads);
  const cores = useAnswer(askEngine).value?.cores ?? 1;
  const range = { min: 1, max: cores };
  return (
    <View className="flex-row items-center gap-3">
      <Icon as={Cpu} />
      <Slider
        whole
        className="flex-1"
        label="CPU threads"
        value={chosen ?? cores}
        range={range}
        limits={range}
        disabled={cores === 1}
        onCommit={(threads) => useSettings.setState({ threads })}
      />
    </View>
  );
}

function GpusRow() {
  const { value, error } = useAnswer(detectGpus);
  const names = value?.map(({ name, isUsable }) => (isUsable ? name : `${name} (cannot render fractals)`));
  const caption = error ? messageOf(error) : names ? names.join('\n') || 'None' : 'Looking…';
  return <Row icon={Gpu} label="Detected GPUs" caption={caption} />;
}

export function RenderingRows() {
  const defaultDevice = useSettings((settings) => settings.defaultDevice);
  return (
    <>
      <DeviceChoice
        icon={Zap}
        label="Default device"
        value={defaultDevice}
        onChange={(device) => useSettings.setState({ defaultDevice: device })}
      />
      <ThreadsRow />
      <GpusRow />
    </>
  );
}
