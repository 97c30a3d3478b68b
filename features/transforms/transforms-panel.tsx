import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton, ScrollArea, SegmentedControl } from '@/components';
import { usePreviewTool } from '@/features/editor/preview/preview-state';
import { useSession } from '@/features/editor/store';
import { SubFlameNotice } from '@/features/layers/components/sub-flame-notice';
import type { MatrixSlot } from '@/flame/edits';
import { AffineSection } from './components/affine-section';
import { ColorSection } from './components/color-section';
import { TransformStrip } from './components/transform-strip';
import { VariationsSection } from './components/variations-section';
import { WeightSection } from './components/weight-section';
import { showAddMenu, showTransformMenu } from './transform-menus';
import { transformTool } from './transform-tool';

const SECTIONS = ['Variations', 'Shape', 'Colour', 'Weight'] as const;
const OPTIONS = SECTIONS.map((value) => ({ value, label: value }));

export function TransformsPanel() {
  const transformId = useSession(({ transform }) => transform?.id);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Variations');
  const [chosenSlot, setSlot] = useState<MatrixSlot>('affine');
  const [solo, setSolo] = useState(false);
  // The triangles show the post affine only while its switch is in sight.
  const slot = section === 'Shape' ? chosenSlot : 'affine';
  const hasTransforms = transformId !== undefined;
  usePreviewTool(useMemo(() => (hasTransforms ? transformTool({ slot, solo }) : null), [hasTransforms, slot, solo]));

  if (!hasTransforms) return <SubFlameNotice />;
  return (
    <>
      <TransformStrip>
        <IconButton icon={Plus} label="Add to layer" onPress={showAddMenu} />
        <IconButton icon={Ellipsis} label="More for this transform" onPress={showTransformMenu} />
      </TransformStrip>
      <ScrollArea>
        <SegmentedControl label="Section" options={OPTIONS} value={section} onChange={setSection} />
        <View key={transformId} className="gap-3">
          {section === 'Variations' && <VariationsSection />}
          {section === 'Shape' && <AffineSection slot={slot} onSlot={setSlot} />}
          {section === 'Colour' && <ColorSection solo={solo} onSolo={setSolo} />}
          {section === 'Weight' && <WeightSection />}
        </View>
      </ScrollArea>
    </>
  );
}
