import { findLatestEntry } from './findLatestEntry';

const UNPLAYED_ENTRY = { piece: { source: 'builtin' }, summary: {} };
const IMPORTED_ENTRY = { piece: { source: 'imported', importedAt: '2027-01-12T18:00:00Z' }, summary: {} };

const createPlayedEntry = (lastPlayedAt) => ({ piece: { source: 'builtin' }, summary: { lastPlayedAt } });

it('ignores a built-in piece that was never played', () => {
  expect(findLatestEntry([UNPLAYED_ENTRY])).toBeUndefined();
});

it('prefers a session that followed the last import', () => {
  const playedEntry = createPlayedEntry('2027-01-13T18:00:00Z');
  expect(findLatestEntry([IMPORTED_ENTRY, playedEntry])).toBe(playedEntry);
});

it('prefers an import that followed the last session', () => {
  expect(findLatestEntry([createPlayedEntry('2027-01-11T18:00:00Z'), IMPORTED_ENTRY])).toBe(IMPORTED_ENTRY);
});
