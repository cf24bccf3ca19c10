import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { countPassedUnits, findUnitProgress, getUnitStatus } from '@/engine/path/progress';
import type { PathChapter, PathProgress, PathSummary } from '@/types/path';

import { ChapterCard } from './ChapterCard';
import { ChapterList } from './ChapterList';
import { ChapterTabs } from './ChapterTabs';
import type { MapUnit } from './mapModel';
import { PathFinishCard } from './PathFinishCard';
import { type PathPrompt, PathPrompts } from './PathPrompts';

interface PathMapViewProps {
  chapters: readonly PathChapter[];
  progress: PathProgress | undefined;
  summary: PathSummary;
  onOpenUnit(unitId: number): void;
  onSkipTo(unitId: number): void;
  onTestOut(chapterIndex: number): void;
  onOpenLibrary(): void;
  onOpenSightReading(): void;
  onBack(): void;
}

export const PATH_TITLE = 'Beginner path';

/** Opens at the current unit's chapter, or at the finish when no unit is left. */
export function PathMapView(props: PathMapViewProps): ReactElement {
  const { chapters, progress, summary, onOpenUnit } = props;
  const { currentUnit, passedCount, unitCount, isStarted } = summary;
  const { isTablet, isTallTablet, isPortrait } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState(currentUnit?.chapterIndex);
  const [prompt, setPrompt] = useState<PathPrompt>();
  const hasSideList = isTallTablet && !isPortrait;
  const ChapterPicker = hasSideList ? ChapterList : ChapterTabs;

  function openUnit({ unit, status }: MapUnit): void {
    if (status === 'locked') setPrompt({ kind: 'confirm_skip', unit });
    else onOpenUnit(unit.id);
  }

  function renderChapter(chapter: PathChapter): ReactElement {
    const mapUnits = chapter.units.map((unit) => ({
      unit,
      status: getUnitStatus(progress, unit.id),
      isCurrent: unit === currentUnit,
      bestScore: findUnitProgress(progress, unit.id)?.bestScore,
    }));
    const lockedUnits = mapUnits.filter(({ status }) => status === 'locked');
    return (
      <ChapterCard
        key={chapter.index}
        chapter={chapter}
        mapUnits={mapUnits}
        onUnitPress={openUnit}
        onSkip={() => setPrompt({ kind: 'choose_skip', lockedUnits })}
        onTestOut={() => setPrompt({ kind: 'confirm_test', chapter })}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={PATH_TITLE}
      subtitle={`${passedCount} of ${unitCount} units passed`}
      onBack={props.onBack}
    >
      {currentUnit && (
        <Button
          label={isStarted ? 'Continue' : 'Start'}
          icon="play"
          onPress={() => onOpenUnit(currentUnit.id)}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <View style={[styles.fill, { gap: isTablet ? Spacing.lg : 10 }, hasSideList && styles.row]}>
        <ChapterPicker
          chapters={chapters}
          passedCounts={chapters.map(({ units }) => countPassedUnits(progress, units))}
          selectedIndex={selectedIndex}
          currentIndex={currentUnit?.chapterIndex}
          onSelect={setSelectedIndex}
        />
        {selectedIndex === undefined ? (
          <PathFinishCard
            summary={summary}
            lastUnit={chapters.flatMap(({ units }) => units)[unitCount - 1]}
            onOpenLibrary={props.onOpenLibrary}
            onOpenSightReading={props.onOpenSightReading}
          />
        ) : (
          renderChapter(chapters[selectedIndex])
        )}
      </View>
      {prompt && (
        <PathPrompts
          prompt={prompt}
          onSkipTo={props.onSkipTo}
          onTestOut={props.onTestOut}
          onClose={() => setPrompt(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
