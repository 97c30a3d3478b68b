import { useFocusEffect } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import { useCallback, useState } from 'react';
import { attempt, Row, showSuccess } from '@/components';
import { formatBytes } from '@/features/jobs/format';
import { clearRenderCache, renderCacheBytes } from '@/services/render-cache';

export function CacheRow() {
  const [bytes, setBytes] = useState<number>();
  useFocusEffect(useCallback(() => void attempt(async () => setBytes(await renderCacheBytes())), []));

  async function clear(): Promise<void> {
    await clearRenderCache();
    setBytes(0);
    showSuccess('Render cache cleared');
  }

  return (
    <Row
      icon={Eraser}
      label="Clear render cache"
      caption="Keeps your fractals and exports"
      value={bytes === undefined ? undefined : formatBytes(bytes)}
      onPress={() => attempt(clear)}
    >
      {null}
    </Row>
  );
}
