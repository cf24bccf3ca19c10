import { TRAINERS_BY_ID } from './catalog';
import { resolveProgress } from './progress';
import {
  advanceRound,
  getBestStreak,
  getItemCount,
  getStreak,
  isRoundClean,
  recordResult,
  startRound,
} from './round';

const NOTES = TRAINERS_BY_ID.notes;

function createRound(changes = {}, options = {}, trainer = NOTES) {
  const progress = { ...resolveProgress(trainer, undefined), ...changes };
  return startRound(trainer, progress, { level: progress.level, isReview: false, seed: 7, ...options });
}

/** Answers until the round ends or `itemCount` items have been asked, missing the items at `missIndexes`. */
function playRound(firstRound, missIndexes = [], itemCount = Infinity) {
  const askedIds = [];
  let round = firstRound;
  while (round.item && askedIds.length < itemCount) {
    askedIds.push(round.item.id);
    round = advanceRound(recordResult(round, !missIndexes.includes(round.itemIndex)));
  }
  return { round, askedIds };
}

const listIndexes = (ids, id) => ids.flatMap((other, index) => (other === id ? [index] : []));

describe('a round', () => {
  it('has 20 items', () => {
    expect(playRound(createRound()).askedIds).toHaveLength(20);
  });

  it('never asks the same item twice in a row', () => {
    const { askedIds } = playRound(createRound());

    expect(askedIds.filter((id, index) => id === askedIds[index - 1])).toEqual([]);
  });

  it('asks the finger groups of a scale in order', () => {
    const { askedIds } = playRound(createRound({}, {}, TRAINERS_BY_ID.scales));

    expect(askedIds.map((id) => id.at(-1)).join('')).toBe('01230123012301230123');
  });

  it('counts only the first attempt at an item', () => {
    expect(recordResult(recordResult(createRound(), false), true).results).toEqual([false]);
  });

  it('is clean with 19 right', () => {
    expect(isRoundClean(playRound(createRound(), [3]).round)).toBe(true);
  });

  it('is not clean with 18 right', () => {
    expect(isRoundClean(playRound(createRound(), [3, 4]).round)).toBe(false);
  });

  it('counts the streak from the last miss', () => {
    expect(getStreak(playRound(createRound(), [13]).round)).toBe(6);
  });

  it('remembers the best streak', () => {
    expect(getBestStreak(playRound(createRound(), [13]).round)).toBe(13);
  });

  it('ends even when every item is missed', () => {
    expect(playRound(createRound(), [...Array(20).keys()]).round.results).toHaveLength(20);
  });
});

describe('levels', () => {
  it('counts a clean round', () => {
    expect(playRound(createRound({ cleanRounds: 1 })).round.progress).toMatchObject({
      level: 1,
      cleanRounds: 2,
    });
  });

  it('opens the next level at the third clean round', () => {
    expect(playRound(createRound({ cleanRounds: 2 })).round.progress).toMatchObject({
      level: 2,
      cleanRounds: 0,
    });
  });

  it('keeps the clean rounds after a round that is not clean', () => {
    expect(playRound(createRound({ cleanRounds: 2 }), [0, 1]).round.progress.cleanRounds).toBe(2);
  });

  it('does not count a replayed earlier level', () => {
    const { round } = playRound(createRound({ level: 3, cleanRounds: 2 }, { level: 1 }));

    expect(round.progress).toMatchObject({ level: 3, cleanRounds: 2 });
  });

  it('stays at the last level', () => {
    const { round } = playRound(createRound({ level: 6, cleanRounds: 2 }));

    expect(round.progress).toMatchObject({ level: 6, cleanRounds: 3 });
  });
});

describe('a missed item', () => {
  const LEVEL = { level: 6 };

  it('returns every 5 items until it is answered right twice', () => {
    const { askedIds } = playRound(createRound(LEVEL), [2]);

    expect(listIndexes(askedIds, askedIds[2])).toEqual([2, 7, 12]);
  });

  it('needs two right answers again after another miss', () => {
    const { askedIds } = playRound(createRound(LEVEL), [0, 10]);

    expect(listIndexes(askedIds, askedIds[0])).toEqual([0, 5, 10, 15]);
  });

  it('keeps its own period beside other misses', () => {
    const { askedIds } = playRound(createRound(LEVEL), [0, 1, 2]);

    expect(listIndexes(askedIds, askedIds[1])).toEqual([1, 6, 11]);
  });

  it('keeps its period in the next round, from stored progress', () => {
    const { round, askedIds } = playRound(createRound(LEVEL), [18]);
    const nextRound = createRound(JSON.parse(JSON.stringify(round.progress)), { seed: 8 });

    expect(listIndexes(playRound(nextRound).askedIds, askedIds[18])).toEqual([3, 8]);
  });

  it('is not asked in an earlier level that lacks it', () => {
    const { askedIds } = playRound(createRound({ level: 5, missedItems: ['treble C F#4'] }, { level: 1 }));

    expect(askedIds).not.toContain('treble C F#4');
  });

  it('is dropped when the trainer no longer has it', () => {
    const record = { trainerId: 'notes', level: 1, cleanRounds: 0, missedItems: ['unknown', 'treble C D4'] };

    expect(resolveProgress(NOTES, record).missedItems).toEqual(['treble C D4']);
  });
});

describe('a review', () => {
  const createReview = () => createRound({ missedItems: ['treble C D4', 'treble C A4'] }, { isReview: true });

  it('asks each miss twice, in turn', () => {
    expect(playRound(createReview()).askedIds).toEqual([
      'treble C D4',
      'treble C A4',
      'treble C D4',
      'treble C A4',
    ]);
  });

  it('clears the misses without counting as a clean round', () => {
    expect(playRound(createReview()).round.progress).toMatchObject({ missedItems: [], cleanRounds: 0 });
  });

  it('grows by one item after a miss', () => {
    expect(getItemCount(playRound(createReview(), [0], 1).round)).toBe(5);
  });

  it('has no item without a miss', () => {
    expect(createRound({}, { isReview: true }).item).toBeUndefined();
  });
});
