import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chips, IconButton, ScrollArea, SegmentedControl, Slider } from '@/components';
import { VARIANT_COUNT } from '@/engine/protocol';
import { CandidateGrid } from '@/features/create/candidate-grid';
import { useSelectedLayer, useSession } from '@/features/editor/store';
import { SubFlameNotice } from '@/features/layers/components/sub-flame-notice';
import { pickVariation } from '@/features/transforms/components/variation-picker';
import { variationsUsed } from '@/flame/mutation';
import { LIMITS } from '@/flame/schema';
import { useVariants } from './use-variants';

const KINDS = [
  { value: 'one', label: 'Variants' },
  { value: 'super', label: 'Super variants' },
] as const;

/** The two rows of controls, with their gaps. */
const CONTROLS_HEIGHT = 116;
const LEAST_GRID = 228;

function Variants() {
  const layer = useSelectedLayer();
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>('one');
  const [picked, setPicked] = useState<string>();
  const [strength, setStrength] = useState(0.5);
  const [height, setHeight] = useState(0);
  const used = variationsUsed(layer);
  // Changing the amount of these two does the least to a picture.
  const variation = picked ?? used.find((name) => name !== 'linear' && name !== 'pre_blur') ?? 'linear';
  const { variants, adopted, adopt, more } = useVariants(kind === 'super' ? { strength } : { variation });
  const names = used.includes(variation) ? used : [variation, ...used];

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScrollArea className="gap-1 pb-1">
        <View className="flex-row gap-2">
          <SegmentedControl
            label="Kind of variant"
            className="flex-1"
            options={KINDS}
            value={kind}
            onChange={setKind}
          />
          <Button label="Nine more" icon={RefreshCw} variant="primary" onPress={more} />
        </View>
        <View className="min-h-14 justify-center">
          {kind === 'super' ? (
            <Slider label="Strength" range={LIMITS.unit} limits={LIMITS.unit} value={strength} onCommit={setStrength} />
          ) : (
            <View className="flex-row items-center gap-1">
              <View className="flex-1">
                <Chips
                  scroll
                  label="Variation to change"
                  options={names.map((name) => ({ value: name, label: name }))}
                  value={variation}
                  onChange={setPicked}
                />
              </View>
              <IconButton
                icon={Plus}
                label="Try another variation"
                onPress={async () => setPicked((await pickVariation('Try a variation', variation)) ?? picked)}
              />
            </View>
          )}
        </View>
        <View className="w-full self-center" style={{ maxWidth: Math.max(LEAST_GRID, height - CONTROLS_HEIGHT) }}>
          <CandidateGrid
            noun="Variant"
            count={VARIANT_COUNT}
            {...variants}
            tileOf={(variant) => ({ uri: variant.uri, selected: variant === adopted, onPress: () => adopt(variant) })}
          />
        </View>
      </ScrollArea>
    </View>
  );
}

export function VariantsPanel() {
  const { id, isSubFlame } = useSession(({ layer }) => ({ id: layer.id, isSubFlame: layer.subFlameRef !== null }));
  return isSubFlame ? <SubFlameNotice /> : <Variants key={id} />;
}
