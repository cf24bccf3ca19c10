import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { InputKind } from '@/types/input';
import type { AttemptEnding } from '@/types/player';

interface Notice {
  icon: IconName;
  title: string;
  cause: string;
}

const NOTHING_HEARD: Notice = { icon: 'mute', title: 'Nothing was heard', cause: 'No notes reached the app' };

const NOTICES: Record<AttemptEnding, Notice> = {
  completed: NOTHING_HEARD,
  stopped: NOTHING_HEARD,
  keyboard_lost: {
    icon: 'keyboard',
    title: 'Keyboard lost—run not counted.',
    cause: 'The connection dropped while you were playing',
  },
  backgrounded: {
    icon: 'pause',
    title: 'Run interrupted—not counted.',
    cause: 'You left the app while playing',
  },
};

interface UnscoredViewProps {
  title: string;
  modeLabel: string;
  ending: AttemptEnding;
  inputKind: InputKind;
  /** The run would have been added to the piece's trend. */
  hasTrend: boolean;
  onRetry(): void;
  onCheckKeyboard(): void;
  onBack(): void;
}

/** The report of a run in which nothing was heard, or which was voided. */
export function UnscoredView({
  title,
  modeLabel,
  ending,
  inputKind,
  hasTrend,
  onRetry,
  onCheckKeyboard,
  onBack,
}: UnscoredViewProps): ReactElement {
  const notice = NOTICES[ending];
  useAnnouncement(notice.title);
  const message = `${notice.cause}, so this run has no score${hasTrend ? ' and your trend is unchanged' : ''}.`;
  return (
    <Screen header={<ScreenHeader title={title} subtitle={modeLabel} onBack={onBack} />}>
      <EmptyState icon={notice.icon} title={notice.title} message={message}>
        <Button label="Try again" onPress={onRetry} />
        {ending !== 'backgrounded' && (
          <Button
            label={inputKind === 'midi' ? 'Check keyboard' : 'Connect a keyboard'}
            variant="secondary"
            onPress={onCheckKeyboard}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
