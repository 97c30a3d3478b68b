import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import { Card, Icon, MenuButton, Picture, showMenu, Slider, Text, Touchable } from '@/components';
import { applyEdit, editing, onTransform, type Edit } from '@/features/editor/store';
import { deleteVariation, moveVariation, replaceVariation, updateVariation } from '@/flame/edits';
import { LIMITS, STAGES, type Stage, type Variation } from '@/flame/schema';
import { variationNamed } from '@/flame/variations';
import { useVariationPicture } from '../variation-picture';
import { pickVariation } from './variation-picker';

const STAGE_TEXT: Record<Stage, { label: string; caption: string }> = {
  pre: { label: 'Pre', caption: 'Moves the point before the others see it' },
  main: { label: 'Main', caption: 'Is added together with the others' },
  post: { label: 'Post', caption: 'Moves the result of the others' },
};

interface VariationCardProps {
  variation: Variation;
  index: number;
  count: number;
}

export const VariationCard = memo(function VariationCard({ variation, index, count }: VariationCardProps) {
  const { name, amount, params, stage } = variation;
  const picture = useVariationPicture(name);
  const change = (fields: Partial<Variation>): Edit => onTransform((old) => updateVariation(old, index, fields));
  const moveTo = (to: number) => () => applyEdit(onTransform((old) => moveVariation(old, index, to)));

  async function replace(): Promise<void> {
    const picked = await pickVariation(`Replace ${name}`, name);
    if (picked) applyEdit(onTransform((old) => replaceVariation(old, index, picked)));
  }

  const chooseStage = () =>
    showMenu(
      `Stage of ${name}`,
      STAGES.map((value) => ({
        ...STAGE_TEXT[value],
        selected: value === stage,
        run: () => applyEdit(change({ stage: value })),
      })),
    );

  return (
    <Card>
      <View className="-mb-1.5 -mr-2.5 -mt-1 flex-row items-center">
        <Touchable label={`Replace ${name}`} className="min-h-11 flex-1 flex-row items-center gap-2" onPress={replace}>
          <Picture uri={picture} className="w-8" />
          <Text variant="label" className="shrink font-semibold" numberOfLines={1}>
            {name}
          </Text>
          <Icon as={ChevronDown} size={16} tone="muted" />
        </Touchable>
        <Touchable
          label={`Stage of ${name}: ${STAGE_TEXT[stage].label}`}
          className="min-h-11 min-w-11 items-center justify-center"
          onPress={chooseStage}
        >
          <Text
            variant="caption"
            tone={stage === 'main' ? 'muted' : 'ink'}
            className="rounded-full bg-well px-2.5 py-1"
          >
            {STAGE_TEXT[stage].label}
          </Text>
        </Touchable>
        <MenuButton
          label={`More for ${name}`}
          title={name}
          actions={[
            { label: 'Move up', icon: ArrowUp, disabled: index === 0, run: moveTo(index - 1) },
            { label: 'Move down', icon: ArrowDown, disabled: index === count - 1, run: moveTo(index + 1) },
            {
              label: 'Delete variation',
              icon: Trash,
              destructive: true,
              run: () => applyEdit(onTransform((old) => deleteVariation(old, index))),
            },
          ]}
        />
      </View>
      <Slider
        label="Amount"
        value={amount}
        range={{ min: -2, max: 2 }}
        limits={LIMITS.number}
        step={0.01}
        {...editing((value) => change({ amount: value }))}
      />
      {Object.entries(variationNamed(name).params).map(([key, parameter]) => (
        <Slider
          key={key}
          label={key}
          value={params[key] ?? parameter.initial}
          range={parameter}
          limits={LIMITS.number}
          step={parameter.whole ? 1 : undefined}
          {...editing((value) => change({ params: { [key]: value } }))}
        />
      ))}
    </Card>
  );
});
