import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { CHAPTER_TEST_PASS_SCORE } from '@/engine/path/judgeAttempt';
import type { PathChapter, PathUnit } from '@/types/path';

import type { MapUnit } from './mapModel';
import { UnitList } from './UnitList';

export type PathPrompt =
  | { kind: 'choose_skip'; lockedUnits: MapUnit[] }
  | { kind: 'confirm_skip'; unit: PathUnit }
  | { kind: 'confirm_test'; chapter: PathChapter };

interface PathPromptsProps {
  prompt: PathPrompt;
  onSkipTo(unitId: number): void;
  onTestOut(chapterIndex: number): void;
  onClose(): void;
}

const SKIP_MESSAGE =
  'Earlier units that you have not passed are marked as skipped. You can still play them at any time.';

/** The sheet or dialog that comes before skipping or testing out. */
export function PathPrompts({ prompt, onSkipTo, onTestOut, onClose }: PathPromptsProps): ReactElement {
  const cancelButton = <Button label="Not now" variant="text" onPress={onClose} />;

  function skipTo({ id }: PathUnit): void {
    onClose();
    onSkipTo(id);
  }

  function startTest({ index }: PathChapter): void {
    onClose();
    onTestOut(index);
  }

  switch (prompt.kind) {
    case 'choose_skip':
      return (
        <Sheet isVisible title="Skip to" onClose={onClose}>
          <AppText variant="caption" color={Colors.secondaryText} style={styles.message}>
            {SKIP_MESSAGE}
          </AppText>
          <UnitList mapUnits={prompt.lockedUnits} onUnitPress={({ unit }) => skipTo(unit)} />
        </Sheet>
      );
    case 'confirm_skip':
      return (
        <Dialog
          isVisible
          icon="skip"
          title={`Skip to “${prompt.unit.title}”?`}
          message={SKIP_MESSAGE}
          actions={
            <>
              {cancelButton}
              <Button label="Skip ahead" onPress={() => skipTo(prompt.unit)} />
            </>
          }
          onClose={onClose}
        />
      );
    case 'confirm_test':
      return (
        <Dialog
          isVisible
          icon="award"
          title={`Test out of “${prompt.chapter.title}”?`}
          message={`Play one short piece with the beat. A score of ${CHAPTER_TEST_PASS_SCORE} passes all ${prompt.chapter.units.length} units. You can try again at any time.`}
          actions={
            <>
              {cancelButton}
              <Button label="Start the test" onPress={() => startTest(prompt.chapter)} />
            </>
          }
          onClose={onClose}
        />
      );
  }
}

const styles = StyleSheet.create({
  message: { paddingVertical: Spacing.sm },
});
