import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, Text } from '@/components';
import { fitToView } from '../fit-to-view';
import type { PreviewStatus } from './use-live-scene';

/** Says why the preview shows nothing, and offers the way out. It sits low, clear of the handles. */
export const PreviewNotice = memo(function PreviewNotice(props: { status: PreviewStatus; onRetry(): void }) {
  const { status, onRetry } = props;
  if (status.kind === 'starting') {
    return (
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <ActivityIndicator aria-label="Starting the preview" color="white" />
      </View>
    );
  }
  if (!('message' in status)) return null;
  const outside = status.kind === 'empty' && status.emptiness === 'outside';
  return (
    <View pointerEvents="box-none" className="absolute inset-y-2 left-2 right-14 items-center justify-end">
      <View pointerEvents="box-none" className="max-w-md flex-row items-center gap-2 rounded-xl bg-raised px-3">
        <Text role="status" variant="caption" className="shrink py-2" pointerEvents="none">
          {status.kind === 'failed' ? `The preview stopped. ${status.message}` : status.message}
        </Text>
        {status.kind === 'failed' && <Button size="pill" label="Retry" onPress={onRetry} />}
        {outside && <Button size="pill" label="Find it" onPress={fitToView} />}
      </View>
    </View>
  );
});
