import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, ScrollArea } from '@/components';
import { usePreviewTool } from '@/features/editor/preview/preview-state';
import { useSession } from '@/features/editor/store';
import { LayerCard } from './components/layer-card';
import { LayerSettings } from './components/layer-settings';
import { showAddLayerMenu } from './layer-menus';
import { PLACEMENT_TOOL } from './placement-tool';

export function LayersSection() {
  const ids = useSession(({ fractal }) => fractal.layers.map(({ id }) => id));
  const selectedId = useSession(({ layer }) => layer.id);
  const [placing, setPlacing] = useState(false);
  usePreviewTool(placing ? PLACEMENT_TOOL : null);
  return (
    <ScrollArea className="gap-2">
      <Button label="Add layer" icon={Plus} onPress={showAddLayerMenu} />
      {[...ids].reverse().map((id) => (
        <LayerCard key={id} id={id} selected={id === selectedId}>
          {id === selectedId && <LayerSettings placing={placing} onPlacing={setPlacing} />}
        </LayerCard>
      ))}
    </ScrollArea>
  );
}
