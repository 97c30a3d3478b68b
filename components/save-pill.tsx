import type { SaveStatus } from '@/services/records';
import { Touchable } from './controls/touchable';
import { StatusPill } from './status';

interface SavePillProps {
  status: SaveStatus;
  onRetry(): void;
}

export function SavePill({ status, onRetry }: SavePillProps) {
  if (status === 'saved') return <StatusPill label="Saved" tone="success" />;
  if (status === 'unsaved') return <StatusPill label="Saving" tone="warning" />;
  return (
    <Touchable label="Not saved. Retry" className="-my-[13px] min-h-11 justify-center" onPress={() => onRetry()}>
      <StatusPill label="Not saved · Retry" tone="danger" />
    </Touchable>
  );
}
