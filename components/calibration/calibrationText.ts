import type { CalibrationResult } from '@/engine/calibration/calibration';

interface AttemptText {
  title: string;
  message: string;
}

export const READY_TEXT: AttemptText = {
  title: 'Play along with the click',
  message: 'Listen to four clicks, then press a key on each of the next sixteen.',
};

export const RUNNING_TEXT: AttemptText = {
  title: 'One key on every click',
  message: 'Come in after the first four, and go by ear.',
};

export function formatLatency(latencyMs: number): string {
  return `${latencyMs < 0 ? '−' : ''}${Math.abs(latencyMs)} ms`;
}

export function describeResult(result: CalibrationResult): AttemptText {
  switch (result.kind) {
    case 'measured': {
      const offset = `${Math.abs(result.latencyMs)} ms ${result.latencyMs < 0 ? 'before' : 'after'}`;
      return {
        title: 'Timing calibrated',
        message:
          result.latencyMs === 0
            ? 'Your notes arrive right on the click.'
            : `Your notes arrive ${offset} the click. Your scores now allow for that.`,
      };
    }
    case 'erratic':
      return {
        title: 'Too uneven to measure',
        message: 'Nothing was changed. Use one finger and press exactly on each click.',
      };
    case 'too_few_presses':
      return {
        title: 'Too few notes to measure',
        message: 'Nothing was changed. Keep playing until the click stops.',
      };
    case 'nothing_heard':
      return {
        title: 'Nothing was heard',
        message: 'Check that the volume is up, then press a key on each click.',
      };
  }
}
