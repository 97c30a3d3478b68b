import dayjs from 'dayjs';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import { Card, prompt, Row, Sheet, type MenuAction } from '@/components';
import { FractalThumbnail } from '@/features/library/components/fractal-thumbnail';
import { fractals } from '@/features/library/store';
import { push } from '@/features/navigation/routes';
import type { Fractal } from '@/flame/schema';
import { PARENT_NAMES } from './use-parents';

const formatTime = (iso: string): string => dayjs(iso).format('D MMM YYYY, HH:mm');

function ParentRow({ id, role, onOpen }: { id: string; role: string; onOpen(): void }) {
  const parent = fractals.useRecord(id);
  if (!parent) return <Row icon={ImageOff} label="No longer in the library" caption={role} tone="muted" />;
  return (
    <Row
      label={parent.name}
      caption={role}
      leading={<FractalThumbnail fractal={parent} className="w-11" />}
      onPress={onOpen}
    />
  );
}

async function showDetails(fractal: Fractal): Promise<void> {
  const transforms = fractal.layers.reduce((sum, layer) => sum + layer.transforms.length, 0);
  const fractalId = await prompt<string | undefined>((answer, open) => (
    <Sheet open={open} title={fractal.name} size="fit" onClose={() => answer(undefined)}>
      {fractal.parentIds.length > 0 && (
        <Card title="Parents">
          {fractal.parentIds.map((id, side) => (
            <ParentRow key={side} id={id} role={PARENT_NAMES[side]} onOpen={() => answer(id)} />
          ))}
        </Card>
      )}
      <Card>
        <Row label="Dimension" value={fractal.dimension} />
        <Row label="Layers" value={String(fractal.layers.length)} />
        <Row label="Transforms" value={String(transforms)} />
        <Row label="Created" value={formatTime(fractal.createdAt)} />
        <Row label="Edited" value={formatTime(fractal.updatedAt)} />
      </Card>
    </Sheet>
  ));
  if (fractalId) push('Editor', { fractalId });
}

export const detailsAction = (fractal: Fractal): MenuAction => ({
  label: 'Details',
  icon: Info,
  run: () => showDetails(fractal),
});
