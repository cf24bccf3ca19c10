import { gradeRun } from '@/engine/grading/gradeRun';
import { IMPORT_ERROR_TITLE } from '@/engine/parsing/importError';

import {
  buildPerformanceTimeline,
  createGradingInput,
  getMatchedNoteIds,
  type Performance,
  readPerformanceFile,
} from '../performanceFiles';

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

export function runCommand(paths: string[]): void {
  for (const file of paths) {
    try {
      console.log(JSON.stringify({ file, ...gradePerformance(readPerformanceFile(file)) }));
    } catch (error) {
      const errorDetail = error instanceof Error ? error.message : String(error);
      console.log(JSON.stringify({ file, error: IMPORT_ERROR_TITLE, errorDetail }));
    }
  }
}
