import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { STUDY_XML, writeDirection, writeNote, writeWords } from '@/test/fixtures/musicXmlFile';
import { readBars, readXml } from '@/test/fixtures/readMusicXml';

const NOTE = writeNote('C4');
const END_REPEAT = '<barline><repeat direction="backward"/></barline>';
const DOUBLE_BARLINE = '<barline><bar-style>light-light</bar-style></barline>';
const BASS_CLEF = '<attributes><clef><sign>F</sign></clef></attributes>';

function writeEnding(number, type) {
  return `<barline location="${type === 'start' ? 'left' : 'right'}"><ending number="${number}" type="${type}"/></barline>`;
}

describe('bars', () => {
  it('numbers a pickup 0', () => {
    const { bars } = readBars([
      ['number="1" implicit="yes"', writeNote('C4', 1)],
      ['number="1"', NOTE],
    ]);
    expect(bars[0]).toMatchObject({ number: 0, isPickup: true, durationTicks: TICKS_PER_QUARTER });
  });

  it('numbers a pickup 0 when the file counts it as bar 1', () => {
    expect(readBars([writeNote('C4', 1), NOTE]).bars.map(({ number }) => number)).toEqual([0, 2]);
  });

  it('keeps the number of a short bar that is the whole piece', () => {
    expect(readBars([writeNote('C4', 1)]).bars[0].number).toBe(1);
  });

  it('does not lengthen a full bar for a hidden rest', () => {
    const hiddenRest = writeNote('r', 0.25).replace('<note>', '<note print-object="no">');
    expect(readBars([NOTE + hiddenRest]).bars[0].durationTicks).toBe(4 * TICKS_PER_QUARTER);
  });

  it('lengthens a bar for the notes of a cadenza', () => {
    expect(readBars([NOTE + NOTE]).bars[0].durationTicks).toBe(8 * TICKS_PER_QUARTER);
  });

  it('gives both halves of a split bar one number', () => {
    const { bars } = readBars([NOTE, writeNote('C4', 3), ['number="X1" implicit="yes"', writeNote('C4', 1)]]);
    expect(bars[2]).toMatchObject({ number: 2, isPickup: true });
  });

  it('counts the bars when the file gives them all one number', () => {
    const { bars } = readBars(new Array(3).fill(['number="0"', NOTE]));
    expect(bars.map(({ number }) => number)).toEqual([1, 2, 3]);
  });

  it('gives an empty bar the length of the meter', () => {
    expect(readBars([NOTE, '']).bars[1].durationTicks).toBe(4 * TICKS_PER_QUARTER);
  });

  it('sums a composite meter', () => {
    expect(readBars([NOTE], { meter: ['3+2', 8] }).bars[0].meter).toEqual({ beatCount: 5, beatValue: 8 });
  });

  it('carries a key into later bars', () => {
    const key = '<attributes><key><fifths>-3</fifths><mode>minor</mode></key></attributes>';
    expect(readBars([NOTE, key + NOTE, NOTE]).bars[2].key).toEqual({ fifths: -3, mode: 'minor' });
  });

  it('changes clef within a bar', () => {
    const { bars } = readBars([writeNote('C4', 1) + BASS_CLEF + writeNote('C3', 3)]);
    expect(bars[0].clefChanges).toEqual([{ tick: TICKS_PER_QUARTER, staff: 0, clef: 'bass' }]);
  });

  it('moves a clef at the end of a bar to the next bar', () => {
    expect(readBars([NOTE + BASS_CLEF, NOTE]).bars.map(({ clefs }) => clefs)).toEqual([['treble'], ['bass']]);
  });
});

describe('playing order', () => {
  it('follows first and second endings', () => {
    expect(readXml(STUDY_XML).score.playOrder).toEqual([0, 1, 0, 2]);
  });

  it.each([
    [
      'a first ending drawn shorter than its bars',
      [
        NOTE,
        writeEnding(1, 'start') + NOTE + writeEnding(1, 'discontinue'),
        NOTE + END_REPEAT,
        writeEnding(2, 'start') + NOTE,
      ],
      [0, 1, 2, 0, 3],
    ],
    [
      'stops written before their starts',
      [
        NOTE + writeEnding(1, 'stop'),
        writeEnding(1, 'start') + NOTE + writeEnding(2, 'stop') + END_REPEAT,
        writeEnding(2, 'start') + NOTE,
        NOTE + writeEnding(1, 'stop'),
        writeEnding(1, 'start') + NOTE + END_REPEAT,
      ],
      [0, 1, 0, 2, 3, 4, 3],
    ],
    [
      'endings without numbers',
      [NOTE, writeEnding('', 'start') + NOTE + END_REPEAT, writeEnding('', 'start') + NOTE],
      [0, 1, 0, 2],
    ],
    [
      'an end repeat written on the next bar',
      [NOTE, END_REPEAT.replace('<barline>', '<barline location="left">') + NOTE],
      [0, 0, 1],
    ],
    [
      'a D.C. written only as sound',
      [`${NOTE}<sound fine="yes"/>`, `${NOTE}<sound dacapo="yes"/>`],
      [0, 1, 0],
    ],
    [
      'a D.C. written only as text',
      [NOTE + writeWords('Fine'), NOTE + writeWords('D.C. al Fine')],
      [0, 1, 0],
    ],
    [
      'a Fine anchored after its bar line',
      [NOTE + DOUBLE_BARLINE, writeWords('Fine') + NOTE, NOTE + writeWords('Da Capo')],
      [0, 1, 2, 0],
    ],
    [
      'a segno anchored before its bar line',
      [NOTE + writeDirection('<segno/>'), NOTE, NOTE + writeWords('D.S.')],
      [0, 1, 2, 1, 2],
    ],
    [
      'two coda symbols without sound',
      [NOTE + writeDirection('<coda/>'), NOTE + writeWords('D.C. al Coda'), writeDirection('<coda/>') + NOTE],
      [0, 1, 0, 2],
    ],
    [
      'To Coda and Coda as text',
      [NOTE + writeWords('To Coda'), NOTE + writeWords('D.C. al Coda'), writeWords('Coda') + NOTE],
      [0, 1, 0, 2],
    ],
    [
      'a minuet and trio without a Fine',
      [NOTE, writeWords('Trio') + NOTE + writeWords('Menuetto da capo')],
      [0, 1, 0],
    ],
    [
      'a Fine in a first ending',
      [
        NOTE,
        writeEnding(1, 'start') + NOTE + writeWords('Fine') + END_REPEAT,
        writeEnding(2, 'start') + NOTE,
        NOTE + writeWords('D.C. al Fine'),
      ],
      [0, 1, 0, 2, 3, 0, 1],
    ],
    [
      'a D.C. al Coda that passes a Fine',
      [
        NOTE + writeWords('Fine'),
        NOTE + writeWords('To Coda'),
        NOTE + writeWords('D.C. al Coda'),
        writeWords('Coda') + NOTE,
      ],
      [0, 1, 2, 0, 1, 3],
    ],
    [
      'words that only mention a jump',
      [NOTE + writeWords('8va on D.C.'), NOTE + writeWords('D.C.')],
      [0, 1, 0, 1],
    ],
    [
      'words that only contain "fine"',
      [NOTE + writeWords('rit. al fine'), NOTE + writeWords('D.C.')],
      [0, 1, 0, 1],
    ],
  ])('reads %s', (_, bars, playOrder) => {
    expect(readBars(bars).playOrder).toEqual(playOrder);
  });
});
