import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { getPassScore, listUnmetConditions } from '@/engine/planning/passRules';
import { describePassageBars, describePassageJob } from '@/engine/progress/progressText';
import type { Passage } from '@/types/plan';
import type { Attempt } from '@/types/player';
import type { Bar } from '@/types/score';

import { describeUnmetCondition } from './planText';

interface ResultBannerProps {
  passage: Passage;
  attempt: Attempt;
  isPassed: boolean;
  /** The attempt began from the report's offer to loop the worst bars. */
  isSuggestedLoop: boolean;
  nextPassage: Passage | undefined;
  bars: Bar[];
  onSkip?(): void;
}

export function ResultBanner({
  passage,
  attempt,
  isPassed,
  isSuggestedLoop,
  nextPassage,
  bars,
  onSkip,
}: ResultBannerProps): ReactElement {
  const isDrill = passage.job !== 'as_written';
  if (isPassed) {
    const message = nextPassage
      ? `Next: ${describePassageBars(nextPassage, bars)}, ${describePassageJob(nextPassage)}.`
      : 'That completes the plan. The piece is yours.';
    return (
      <Banner
        icon="check"
        tone="success"
        title={isDrill ? 'Drill done' : 'Passage passed'}
        message={message}
      />
    );
  }
  if (isSuggestedLoop && attempt.tools.loop) {
    const message = `Now play ${describePassageBars(passage, bars)} right through.`;
    return <Banner icon="loop" title="Good practice" message={message} />;
  }
  const needs = listUnmetConditions(passage, attempt).map((condition) =>
    describeUnmetCondition(condition, passage),
  );
  const goal = isDrill ? 'finish this drill' : 'pass';
  const text =
    needs.length > 0
      ? { title: 'This run does not count', message: `To ${goal}, you need ${needs.join(' and ')}.` }
      : { title: 'Not there yet', message: `Score ${getPassScore(passage)} to ${goal}.` };
  return (
    <Banner icon={needs.length > 0 ? 'info' : 'target'} {...text}>
      {onSkip && (
        <Button label="Skip" accessibilityLabel="Skip this passage" variant="text" onPress={onSkip} />
      )}
    </Banner>
  );
}
