import { useEffect, useMemo, useState } from 'react';
import { envelopeOf, SILENCE, type Curve, type Envelope } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import { files } from '@/services/files';

export interface AudioCurve {
  /** Undefined without audio or while it is read, and null if its file is missing. */
  envelope: Envelope | null | undefined;
  /** With the track's smoothing. */
  curve: Curve;
}

export function useAudioCurve({ audio, fps }: Animation): AudioCurve {
  const [path, smoothing] = [audio?.envelopeUri, audio?.smoothing ?? 0];
  const [read, setRead] = useState<{ path: string; loudness: Uint8Array | null }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const keep = (loudness: Uint8Array | null): void => void (wanted && setRead({ path, loudness }));
    files.read(path).then(keep, () => keep(null));
    return () => void (wanted = false);
  }, [path]);

  const loudness = read?.path === path ? read?.loudness : undefined;
  const envelope = useMemo(() => loudness && envelopeOf(loudness, fps), [loudness, fps]);
  return useMemo(
    () => ({ envelope, curve: envelope ? (frame) => envelope.at(frame, smoothing) : SILENCE }),
    [envelope, smoothing],
  );
}
