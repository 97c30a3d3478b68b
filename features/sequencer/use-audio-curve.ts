import { useMemo } from 'react';
import { envelopeOf, SILENCE, type Curve, type Envelope } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import { useFile } from '@/hooks/use-file-uri';
import { files } from '@/services/files';

export interface AudioCurve {
  /** Undefined without audio or while it is read, and null if its file is missing. */
  envelope: Envelope | null | undefined;
  /** With the track's smoothing. */
  curve: Curve;
}

export function useAudioCurve({ audio, fps }: Animation): AudioCurve {
  const smoothing = audio?.smoothing ?? 0;
  const loudness = useFile(audio?.envelopeUri, files.read);
  const envelope = useMemo(() => loudness && envelopeOf(loudness, fps), [loudness, fps]);
  return useMemo(
    () => ({ envelope, curve: envelope ? (frame) => envelope.at(frame, smoothing) : SILENCE }),
    [envelope, smoothing],
  );
}
