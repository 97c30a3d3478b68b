import { useEffect, useState } from 'react';
import { files } from '@/services/files';

/** An address for a file in the app's files area: undefined while it is looked up, and null if it is missing. */
export function useFileUri(path: string | undefined): string | null | undefined {
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const show = (uri?: string): void => void (wanted && setFound({ path, uri: uri ?? null }));
    files.uri(path).then(show, () => show());
    return () => void (wanted = false);
  }, [path]);
  return found?.path === path ? found?.uri : undefined;
}
