import { DEFAULT_TOOLS } from '@/engine/playback/tools';

import { getRetryTools } from './retryTools';

it.each([
  [{ isAdaptive: true }, true, 85],
  [{ isAdaptive: false }, true, 80],
  [{ isAdaptive: true }, false, 80],
])(
  'after 92 at 80%% with the tools %j and isComplete %s, retries at %i%%',
  (changes, isComplete, expected) => {
    const tools = { ...DEFAULT_TOOLS, tempoPct: 80, ...changes };
    expect(getRetryTools({ tools, grade: { overall: 92 }, isComplete }).tempoPct).toBe(expected);
  },
);
