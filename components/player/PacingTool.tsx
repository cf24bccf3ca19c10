import { type ReactElement, useState } from 'react';

import type { Pacing } from '@/types/player';

import { PacingSheet } from './PacingSheet';
import type { SessionModel } from './sessionModel';
import { ToolButton } from './ToolButton';
import { usePlayerState } from './usePlayerState';

const PACING_NAMES: Record<Pacing, string> = { timed: 'in time', wait: 'wait', follow: 'follow me' };

/** A switch for Wait. Play also has Follow me, so there it opens the three choices. */
export function PacingTool({ session }: { session: SessionModel }): ReactElement {
  const { player, controls, mode, lockedTools } = session;
  const pacing = usePlayerState(player, (state) => state.tools.pacing);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasMenu = mode === 'play';

  function openSheet(): void {
    controls.pause();
    setIsSheetVisible(true);
  }

  function selectPacing(nextPacing: Pacing): void {
    setIsSheetVisible(false);
    controls.changeTools({ pacing: nextPacing });
  }

  return (
    <>
      <ToolButton
        icon={pacing === 'follow' ? 'follow' : 'hourglass'}
        label={pacing === 'follow' ? 'Follow' : 'Wait'}
        accessibilityLabel={hasMenu ? `Wait or follow, now ${PACING_NAMES[pacing]}` : 'Wait'}
        isOn={pacing !== 'timed'}
        isDisabled={lockedTools.includes('pacing')}
        hasMenu={hasMenu}
        onPress={hasMenu ? openSheet : () => selectPacing(pacing === 'timed' ? 'wait' : 'timed')}
      />
      <PacingSheet
        isVisible={isSheetVisible}
        pacing={pacing}
        onSelect={selectPacing}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
