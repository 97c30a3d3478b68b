import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { attempt, type MenuAction } from '@/components';
import type { Fractal } from '@/flame/schema';
import { onActiveChange } from '@/services/foreground';
import { refreshAll, saveAllNow } from '@/services/records';
import { STARTERS } from './starters';
import { fractals } from './store';

/** The library as it was last on screen, so that editing redraws no tile and no thumbnail behind the Editor. */
export function useShownFractals(): readonly Fractal[] {
  const focused = useIsFocused();
  const live = fractals.useAll();
  const [shown, setShown] = useState(live);
  if (focused && shown !== live) setShown(live);

  useEffect(() => {
    if (!focused) return;
    void saveAllNow().then(refreshAll);
    return onActiveChange((active) => active && void refreshAll());
  }, [focused]);

  return shown;
}

/** The starters, of which one runs at a time. */
export function useStarters(): { starters: MenuAction[]; running?: MenuAction } {
  const [running, setRunning] = useState<MenuAction>();
  const starters = STARTERS.map((starter) => ({
    ...starter,
    disabled: running !== undefined,
    async run() {
      setRunning(starter);
      await attempt(starter.run);
      setRunning(undefined);
    },
  }));
  return { starters, running };
}
