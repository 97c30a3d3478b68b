import { useEffect, useState } from 'react';
import { files } from '@/services/files';

/** What `look` finds for a file in the app's files area: undefined while it looks, and null if the file is missing. */
export function useFile<Found>(
  path: string | undefined,
  look: (path: string) => Promise<Found | undefined>,
): Found | null | undefined {
  const [last, setLast] = useState<{ path: string; found: Found | null }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const show = (found?: Found): void => void (wanted && setLast({ path, found: found ?? null }));
    look(path).then(show, () => show());
    return () => void (wanted = false);
  }, [path, look]);
  return last?.path === path ? last?.found : undefined;
}

export const useFileUri = (path: string | undefined): string | null | undefined => useFile(path, files.uri);
