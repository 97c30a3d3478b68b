import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect } from 'react';
import { attempt } from '@/components';
import type { Player, Sound } from '@/features/animate/preview/player';
import type { AudioTrack } from '@/flame/schema';
import { useFileUri } from '@/hooks/use-file-uri';

function openSound(uri: string, durationSec: number): Sound & { close(): void } {
  const audio = createAudioPlayer({ uri });
  // Counts starts and stops, so that a seek which ends late starts nothing that has since been stopped.
  let turn = 0;
  let startedAt: number | undefined;

  function stop(): void {
    turn++;
    startedAt = undefined;
    audio.pause();
  }

  return {
    stop,
    start(seconds) {
      const mine = ++turn;
      if (seconds >= durationSec) return;
      void attempt(async () => {
        await audio.seekTo(seconds, 0, 0);
        if (mine !== turn) return;
        audio.play();
        startedAt = seconds;
      });
    },
    time() {
      const now = audio.currentTime;
      return startedAt !== undefined && audio.playing && now >= startedAt && now < audio.duration ? now : undefined;
    },
    close() {
      stop();
      audio.remove();
      audio.release();
    },
  };
}

/** Plays the track whenever the preview plays. */
export function useSoundtrack(player: Player, audio: AudioTrack | null): void {
  const uri = useFileUri(audio?.uri);
  const durationSec = audio?.durationSec ?? 0;
  useEffect(() => {
    if (!uri) return;
    // The user pressed Play to hear it, so the ring switch does not mute it.
    void attempt(() => setAudioModeAsync({ playsInSilentMode: true }));
    const sound = openSound(uri, durationSec);
    player.setSound(sound);
    return () => {
      player.setSound(undefined);
      sound.close();
    };
  }, [player, uri, durationSec]);
}
