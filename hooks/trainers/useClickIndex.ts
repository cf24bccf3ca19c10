import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { SoundEvent } from '@/types/audio';

/** The index of the click last heard, or -1. Their time 0 is `originMs` on `Clock`. */
export function useClickIndex(clicks: SoundEvent[], originMs: number | undefined): number {
  const { clock } = useServices();
  const [position, setPosition] = useState({ originMs, clickIndex: -1 });

  useEffect(() => {
    if (originMs === undefined) return;
    const getTimeMs = (): number => clock.getTimeMs() - originMs;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The clock pauses while audio starts, so each timeout reads it again.
    function scheduleUpdate(): void {
      const nextClick = clicks.find(({ timeMs }) => timeMs > getTimeMs());
      if (!nextClick) return;
      timer = setTimeout(
        () => {
          setPosition({
            originMs,
            clickIndex: clicks.filter(({ timeMs }) => timeMs <= getTimeMs()).length - 1,
          });
          scheduleUpdate();
        },
        Math.ceil(nextClick.timeMs - getTimeMs()),
      );
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, [clicks, clock, originMs]);

  return position.originMs === originMs ? position.clickIndex : -1;
}
