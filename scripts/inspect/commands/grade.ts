import { UNMEASURED_COMPONENTS } from '@/engine/grading/componentNames';
import { gradeRun } from '@/engine/grading/gradeRun';

import { parseFileArguments } from '../commandLine';
import { printFileResults } from '../fileResults';
import { type Performance, readPerformanceFile } from '../performanceFiles';
import {
  buildPerformanceTimeline,
  createGradingInput,
  getFollowedNoteIds,
  getMatchedNoteIds,
} from '../performanceTimeline';

function gradePerformance(performance: Performance): object {
  const timeline = buildPerformanceTimeline(performance);
  const input = createGradingInput(performance, timeline);
  const grade = gradeRun(input);
  const range = grade?.practiceRange;
  return {
    overall: grade?.overall ?? null,
    components: grade?.components ?? UNMEASURED_COMPONENTS,
    barScores: grade?.barScores ?? [],
    loopBarRange: range ? [range.firstBarIndex + 1, range.lastBarIndex + 1] : null,
    notesHeard: grade?.notesHeard ?? 0,
    diagnoses: grade?.diagnoses ?? [],
    matchedNoteIds: getMatchedNoteIds(input, timeline),
  };
}

function followPerformance(performance: Performance): object {
  return { matchedNoteIds: getFollowedNoteIds(performance.events, buildPerformanceTimeline(performance)) };
}

export function runCommand(args: string[]): void {
  const { positionals, values } = parseFileArguments(args, { follow: { type: 'boolean' } });
  printFileResults(positionals, (filePath) =>
    values.follow
      ? followPerformance(readPerformanceFile(filePath, 'timeMs'))
      : gradePerformance(readPerformanceFile(filePath, 'metronomicTimeMs')),
  );
}
