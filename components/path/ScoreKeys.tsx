import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardDiagram } from '@/components/keyboard/KeyboardDiagram';
import { AppText } from '@/components/ui/AppText';
import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { createFingerLookup } from '@/engine/fingering/createFingerLookup';
import { fitRange, getPitchRange } from '@/engine/keyboard/keyboardRange';
import { layoutKeys } from '@/engine/keyboard/keyLayout';
import { buildTimeline } from '@/engine/playback/buildTimeline';
import { formatNoteName, PIANO_RANGE } from '@/engine/theory/pitch';
import type { Hand, Score } from '@/types/score';
import type { KeyState } from '@/types/scoreView';
import type { ExpectedNote } from '@/types/timeline';

interface ScoreKeysProps {
  score: Score;
  /** Both by default. */
  hands?: Hand[];
  soundingNotes?: ExpectedNote[];
  /** Tints and names the keys that the score illustrates, also while it is silent. */
  isAnnotated?: boolean;
  height: number;
}

/** The keys of a picture are narrower than playable ones, so more of the black keys' pattern shows. */
const KEY_WIDTH_RATIO = 0.7;
const TRIAD_NOTE_COUNT = 3;
const NAME_WIDTH = 32;
const NAME_HEIGHT = 20;

function hasWrittenFingers({ bars }: Score): boolean {
  return bars
    .flatMap(({ voices }) => voices)
    .some(({ chords }) => chords.some(({ notes }) => notes.some(({ finger }) => finger)));
}

/** The final chord of a picture that ends on a triad, and otherwise all its notes. */
function listAnnotatedNotes(notes: ExpectedNote[]): ExpectedNote[] {
  const finalNotes = notes.filter(({ onsetMs }) => onsetMs === notes.at(-1)?.onsetMs);
  return finalNotes.length >= TRIAD_NOTE_COUNT ? finalNotes : notes;
}

/** A picture of the keys that `score` uses, on which the sounding ones go down. */
export function ScoreKeys({
  score,
  hands,
  soundingNotes = [],
  isAnnotated,
  height,
}: ScoreKeysProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const findFinger = useMemo(
    () => (hasWrittenFingers(score) ? createFingerLookup(score) : undefined),
    [score],
  );
  const allNotes = useMemo(() => buildTimeline(score).notes, [score]);
  const isShown = ({ hand }: ExpectedNote): boolean => !hands || hands.includes(hand);
  const notes = allNotes.filter(isShown);
  const width = size?.width ?? 0;
  const range = fitRange(
    getPitchRange(notes.map(({ pitch }) => pitch)) ?? PIANO_RANGE,
    width / KEY_WIDTH_RATIO,
  );

  function createKeyEntry(note: ExpectedNote, highlight: KeyState['highlight']): [number, KeyState] {
    const finger = findFinger?.(note);
    return [note.pitch, { highlight, fingering: finger && { finger, hand: note.hand } }];
  }
  const annotatedNotes = isAnnotated ? listAnnotatedNotes(notes) : [];
  const keyStates = new Map([
    // Reversed, so that a key used twice shows its first finger.
    ...annotatedNotes.map((note) => createKeyEntry(note, 'next')).reverse(),
    ...soundingNotes.filter(isShown).map((note) => createKeyEntry(note, 'pressed')),
  ]);
  const namesByPitch = new Map(annotatedNotes.map((note) => [note.pitch, formatNoteName(note.spelling)]));

  return (
    <View {...measurementProps}>
      <KeyboardDiagram
        range={range}
        keyStates={keyStates}
        height={height}
        labels="octaves"
        accessibilityLabel={
          isAnnotated ? `The keys ${[...namesByPitch.values()].join(', ')}` : 'The keys of the exercise'
        }
      />
      {isAnnotated && (
        <View aria-hidden style={styles.names}>
          {layoutKeys(range, width - 2 * Spacing.xs, height)
            .filter(({ pitch }) => namesByPitch.has(pitch))
            .map((key) => (
              <AppText
                key={key.pitch}
                variant="captionStrong"
                color={Colors.primary}
                maxScale={1.1}
                isCentered
                style={[styles.name, { left: key.x + (key.width - NAME_WIDTH) / 2 }]}
              >
                {namesByPitch.get(key.pitch)}
              </AppText>
            ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { height: NAME_HEIGHT, marginHorizontal: Spacing.xs },
  name: { position: 'absolute', top: 2, width: NAME_WIDTH },
});
