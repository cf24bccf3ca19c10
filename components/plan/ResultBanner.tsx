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
  nextPassage: Passage | undefined;
  bars: Bar[];
  onSkip?(): void;
}

export function ResultBanner({
  passage,
  attempt,
  isPassed,
  nextPassage,
  bars,
  onSkip,
}: ResultBannerProps): ReactElement {
  const isDrill = passage.job !== 'as_written';
  if (isPassed) {
    const message = nextPassage
      ? `Next: ${describePassageBars(nextPassage, bars)}, ${describePassageJob(nextPassage)}.`
      : 'You have passed the whole plan.';
    return (
      <Banner
        icon="check"
        tone="success"
        title={isDrill ? 'Drill done' : 'Passage passed'}
        message={message}
      />
    );
  }
  if (attempt.tools.loop) {
    const message = `Now play ${describePassageBars(passage, bars)} right through.`;
    return <Banner icon="loop" title="Loop finished" message={message} />;
  }
  const requirements = listUnmetConditions(passage, attempt).map((condition) =>
    describeUnmetCondition(condition, passage),
  );
  const goal = isDrill ? 'finish this drill' : 'pass';
  const text =
    requirements.length > 0
      ? { title: 'This run does not count', message: `To ${goal}, you need ${requirements.join(' and ')}.` }
      : { title: 'Not there yet', message: `Score ${getPassScore(passage)} to ${goal}.` };
  return (
    <Banner icon={requirements.length > 0 ? 'info' : 'target'} {...text}>
      {onSkip && (
        <Button label="Skip" accessibilityLabel="Skip this passage" variant="text" onPress={onSkip} />
      )}
    </Banner>
  );
}
