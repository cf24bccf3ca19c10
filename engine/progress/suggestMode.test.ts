import { suggestMode } from './suggestMode';

const NO_PLAN = { status: 'none', passageCount: 0, passedCount: 0 };

function getSuggestion({
  plan = NO_PLAN,
  grades,
  hasPlayed = true,
  isKeyboardConnected = true,
  isPlanAvailable = true,
}) {
  const summary = {
    plan,
    gradeSeries: grades ? [{ best: Math.max(...grades), trend: grades }] : [],
    lastPlayedAt: hasPlayed ? '2027-01-13T18:00:00Z' : undefined,
  };
  return suggestMode({ summary, isKeyboardConnected, isPlanAvailable });
}

it.each([
  ['play', 'a piece that was never played', { hasPlayed: false }],
  ['coach', 'a plan with an open passage', { hasPlayed: false, plan: { status: 'ready', nextPassage: {} } }],
  ['grade', 'a practised piece without a grade', {}],
  ['coach', 'a practised piece when there is no keyboard', { isKeyboardConnected: false }],
  ['grade', 'a finished plan', { plan: { status: 'ready' } }],
  ['coach', 'a last grade of 84', { grades: [95, 84] }],
  ['grade', 'a last grade of 85', { grades: [85] }],
  ['play', 'a good grade when there is no keyboard', { grades: [85], isKeyboardConnected: false }],
  ['play', "a weak grade when the week's plan is spent", { grades: [60], isPlanAvailable: false }],
  ['coach', 'a weak grade when the weekly limit has lifted', { grades: [60], plan: { status: 'locked' } }],
  ['play', 'a weak grade when no plan could be made', { grades: [60], plan: { status: 'failed' } }],
])('suggests %s for %s', (mode, _situation, input) => {
  expect(getSuggestion(input).mode).toBe(mode);
});

it('names the last grade as the reason for a plan', () => {
  expect(getSuggestion({ grades: [67] }).reason).toBe('Last grade 67. A plan takes it a few bars at a time.');
});

it('does not ask the player to beat 100', () => {
  expect(getSuggestion({ grades: [100] }).reason).toBe('Flawless once. Can you do it again?');
});
