import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { WEAK_BARS_CHAPTER } from '@/engine/planning/planProgress';
import {
  describePassageBars,
  describePassageJob,
  describePlanProgress,
} from '@/engine/progress/progressText';
import type { ModeSuggestion } from '@/engine/progress/suggestMode';
import type { PlanSummary } from '@/types/pieces';
import type { PracticeMode } from '@/types/player';
import type { Bar } from '@/types/score';

import { ModeCard, type ModeCardProps } from './ModeCard';

export interface ModeActions {
  onPlay(): void;
  onGrade(): void;
  onOpenPlan(): void;
  onOpenPassage(passageId: string): void;
}

export interface ModeState {
  suggestion: ModeSuggestion;
  plan: PlanSummary;
  isPlanAvailable: boolean;
  isKeyboardConnected: boolean;
  /** The whole piece, once it has loaded. */
  bars?: Bar[];
}

function describeCoach({ plan, isPlanAvailable, bars }: ModeState): { text: string; planLabel: string } {
  if (plan.nextPassage) {
    const parts = [bars && describePassageBars(plan.nextPassage, bars), describePassageJob(plan.nextPassage)];
    const prefix = plan.nextPassage.chapter === WEAK_BARS_CHAPTER ? 'From your last grade' : 'Next';
    return { text: `${prefix}: ${parts.filter(Boolean).join(', ')}.`, planLabel: 'See plan' };
  }
  if (plan.status === 'ready') {
    return { text: `${describePlanProgress(plan.passedCount, plan.passageCount)}.`, planLabel: 'See plan' };
  }
  if (plan.status === 'failed')
    return { text: 'A plan could not be made for this piece.', planLabel: 'See why' };
  return isPlanAvailable
    ? { text: 'A plan of short passages, each with one job.', planLabel: 'Make a plan' }
    : { text: 'You can make your next plan on Monday.', planLabel: 'See options' };
}

export function ModeCards(props: ModeState & ModeActions & { isStacked: boolean }): ReactElement {
  const { suggestion, plan, isKeyboardConnected, isStacked, onPlay, onGrade, onOpenPlan, onOpenPassage } =
    props;
  const { nextPassage } = plan;
  const coach = describeCoach(props);

  const getCardProps = (
    mode: PracticeMode,
    description: string,
  ): Pick<ModeCardProps, 'isStacked' | 'isSuggested' | 'description'> => ({
    isStacked,
    isSuggested: suggestion.mode === mode,
    description: suggestion.mode === mode ? (suggestion.reason ?? description) : description,
  });
  const getVariant = (mode: PracticeMode): 'primary' | 'secondary' =>
    suggestion.mode === mode ? 'primary' : 'secondary';

  return (
    <>
      <ModeCard icon="play" title="Play" {...getCardProps('play', 'Every tool unlocked. Nothing is scored.')}>
        <Button label="Play freely" variant={getVariant('play')} onPress={onPlay} style={styles.mainButton} />
      </ModeCard>
      <ModeCard icon="route" title="Coach" {...getCardProps('coach', coach.text)}>
        {nextPassage && (
          <Button
            label="Continue"
            variant={getVariant('coach')}
            onPress={() => onOpenPassage(nextPassage.id)}
            style={styles.mainButton}
          />
        )}
        <Button
          label={coach.planLabel}
          variant={nextPassage ? 'text' : getVariant('coach')}
          onPress={onOpenPlan}
          style={!nextPassage && styles.mainButton}
        />
      </ModeCard>
      <ModeCard
        icon="award"
        title="Grade"
        isDisabled={!isKeyboardConnected}
        {...getCardProps('grade', 'One run, both hands, full tempo. It counts.')}
      >
        <Button
          label={isKeyboardConnected ? 'Start graded run' : 'Connect a keyboard to grade'}
          variant={getVariant('grade')}
          isDisabled={!isKeyboardConnected}
          onPress={onGrade}
          style={styles.mainButton}
        />
      </ModeCard>
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1, flexShrink: 1 },
});
