import { ActivityIndicator } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Button, Dialog, ProgressBar, prompt } from '@/components';
import { useColors } from '@/hooks/use-theme';
import { keepingAwake } from '@/services/keep-awake';

export interface Progress {
  /** From 0 to 1. */
  report(share: number): void;
  signal: AbortSignal;
}

/** Quicker work shows nothing, so that no dialog flashes. */
const PATIENCE_MS = 400;

interface ProgressDialogProps {
  title: string;
  progress: StoreApi<number | null>;
  onCancel?(): void;
}

function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps) {
  const share = useStore(progress);
  const colors = useColors();
  return (
    <Dialog
      title={title}
      // A stray tap outside must not end a long job.
      onDismiss={() => {}}
      buttons={onCancel && <Button label="Cancel" className="flex-1" onPress={onCancel} />}
    >
      {share === null ? (
        <ActivityIndicator aria-label={title} color={colors.muted} />
      ) : (
        <ProgressBar label={title} value={share} />
      )}
    </Dialog>
  );
}

export async function withProgress<Result>(
  title: string,
  work: (progress: Progress) => Promise<Result>,
  { cancellable = true } = {},
): Promise<Result> {
  const progress = createStore<number | null>(() => null);
  const controller = new AbortController();
  const cancel = cancellable ? () => controller.abort() : undefined;
  const report = (share: number): void => progress.setState(share, true);
  const working = keepingAwake(title, () => work({ report, signal: controller.signal }));
  const timer = setTimeout(() => {
    void prompt<unknown>((answer, open) => {
      if (open) working.then(answer, answer);
      return open && <ProgressDialog title={title} progress={progress} onCancel={cancel} />;
    });
  }, PATIENCE_MS);
  return working.finally(() => clearTimeout(timer));
}
