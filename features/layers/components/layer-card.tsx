import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Row } from '@/components';
import { applyEdit, selectLayer, useSession } from '@/features/editor/store';
import { updateLayer } from '@/flame/edits';
import { describeLayer } from '../describe-layer';
import { showLayerMenu } from '../layer-menus';
import { LayerPicture } from './layer-picture';

function SettledPicture({ id }: { id: string }) {
  const fractal = useSession(({ history }) => history.present);
  const layer = fractal.layers.find((candidate) => candidate.id === id);
  return layer && <LayerPicture fractal={fractal} layer={layer} />;
}

export function LayerCard({ id, selected, children }: { id: string; selected: boolean; children?: ReactNode }) {
  const layer = useSession(({ fractal }) => fractal.layers.find((candidate) => candidate.id === id));
  const hasOthers = useSession(({ fractal }) => fractal.layers.length > 1);
  if (!layer) return null;
  const { name, visible } = layer;
  return (
    <View
      role="group"
      aria-label={name}
      className={`rounded-xl border bg-tile ${selected && hasOthers ? 'border-primary' : 'border-transparent'}`}
    >
      <View className="flex-row items-center pl-3 pr-1">
        <Row
          role="radio"
          aria-checked={selected}
          label={name}
          caption={describeLayer(layer)}
          leading={<SettledPicture id={id} />}
          className="flex-1 py-2"
          onPress={() => selectLayer(id)}
        >
          {null}
        </Row>
        <IconButton
          icon={visible ? Eye : EyeOff}
          label={`${visible ? 'Hide' : 'Show'} ${name}`}
          tone={visible ? 'ink' : 'muted'}
          onPress={() => applyEdit((fractal) => updateLayer(fractal, id, (old) => ({ ...old, visible: !visible })))}
        />
        <IconButton icon={Ellipsis} label={`More for ${name}`} onPress={() => showLayerMenu(layer)} />
      </View>
      {children}
    </View>
  );
}
