import Plus from 'lucide-react-native/icons/plus';
import { attempt, Button } from '@/components';
import { applyEdit, currentSelection, onTransform, useSession } from '@/features/editor/store';
import { addVariation, requireVariationRoom } from '@/flame/edits';
import { VariationCard } from './variation-card';
import { pickVariation } from './variation-picker';

async function addPicked(): Promise<void> {
  const { transform } = currentSelection();
  if (transform) requireVariationRoom(transform);
  const name = await pickVariation('Add a variation');
  if (name) applyEdit(onTransform((old) => addVariation(old, name)));
}

export function VariationsSection() {
  const variations = useSession(({ transform }) => transform?.variations ?? []);
  return (
    <>
      {variations.map((variation, index) => (
        <VariationCard
          key={`${index} ${variation.name}`}
          variation={variation}
          index={index}
          count={variations.length}
        />
      ))}
      <Button label="Add variation" icon={Plus} onPress={() => attempt(addPicked)} />
    </>
  );
}
