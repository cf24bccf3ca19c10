import { gradeRun } from '@/engine/grading/gradeRun';
import { IMPORT_ERROR_TITLE } from '@/engine/parsing/importError';

import {
  buildPerformanceTimeline,
  createGradingInput,
  getFollowedNoteIds,
  getMatchedNoteIds,
  type Performance,
  readPerformanceFile,
} from '../performanceFiles';

const FOLLOW_OPTION = '--follow';

function gradePerformance(performance: Performance): object {
  const timeline = buildPerformanceTimeline(performance);
  const input = createGradingInput(performance, timeline);
  const grade = gradeRun(input);
  const range = grade?.practiceRange;
  return {
    overall: grade?.overall ?? null,
    components: grade?.components ?? null,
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
  const describePerformance = args.includes(FOLLOW_OPTION) ? followPerformance : gradePerformance;
  for (const file of args.filter((arg) => arg !== FOLLOW_OPTION)) {
    try {
      console.log(JSON.stringify({ file, ...describePerformance(readPerformanceFile(file)) }));
    } catch (error) {
      const errorDetail = error instanceof Error ? error.message : String(error);
      console.log(JSON.stringify({ file, error: IMPORT_ERROR_TITLE, errorDetail }));
    }
  }
}
