import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { createMelody, writeMidiFile } from '@/test/fixtures/midiFile';
import { STUDY_XML, writeMusicXml, writeMxlFile, writeNote } from '@/test/fixtures/musicXmlFile';
import { listNotes, readXml } from '@/test/fixtures/readMusicXml';

import { ImportError } from './importError';
import { readScore, readScoreSource } from './readScore';

const MEGABYTE = 1024 * 1024;
const NOTE = writeNote('C4');
const STUDY_BYTES = strToU8(STUDY_XML);
const STUDY_MXL = writeMxlFile(STUDY_XML);
const SCALE_MIDI = writeMidiFile({ tracks: [{ notes: createMelody([60, 62, 64, 65, 67, 69, 71, 72]) }] });

function encodeBars(bars) {
  return strToU8(writeMusicXml([{ bars }]));
}

function declareEncoding(label) {
  return STUDY_XML.replace('UTF-8', label);
}

/** The reason for refusing `bytes`, or "imported". Any other error is rethrown. */
function getOutcome(bytes) {
  try {
    readScore(bytes, 'file');
    return 'imported';
  } catch (error) {
    if (error instanceof ImportError) return error.reason;
    throw error;
  }
}

describe('a file as users save it', () => {
  it.each([
    ['compressed', STUDY_MXL],
    ['compressed without a container file', zipSync({ 'score.musicxml': STUDY_BYTES })],
    [
      'unpacked and zipped again as a directory',
      zipSync({
        'Study/META-INF/container.xml': strToU8('<container/>'),
        '__MACOSX/Study/._score.xml': Uint8Array.of(0, 5),
        'Study/score.xml': STUDY_BYTES,
      }),
    ],
    ['with accents as separate characters', strToU8(STUDY_XML.normalize('NFD'))],
    ['with a byte order mark', strToU8(`\uFEFF${STUDY_XML}`)],
    ['in UTF-16', Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le')],
    ['in big-endian UTF-16', Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le').swap16()],
    ['in Latin-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['in UTF-8 with a stale UTF-16 declaration', strToU8(declareEncoding('UTF-16'))],
    ['with Windows line ends and indentation', strToU8(STUDY_XML.replace(/></g, '>\r\n  <'))],
    ['after blank lines', strToU8(`\n\n${STUDY_XML}`)],
    [
      'with playback velocities',
      strToU8(STUDY_XML.replace(/<note>/g, '<note dynamics="88" end-dynamics="0">')),
    ],
    [
      'compressed with an oversized container file',
      zipSync({ 'META-INF/container.xml': strToU8('<a/>'.repeat(50_000)), 'score.xml': STUDY_BYTES }),
    ],
    [
      'compressed with a malformed container file',
      zipSync({ 'META-INF/container.xml': strToU8('<container>'), 'score.xml': STUDY_BYTES }),
    ],
    ['with single quotes', strToU8(STUDY_XML.replace(/"/g, "'"))],
    [
      'with markup inside comments',
      strToU8(STUDY_XML.replace(/<note>/g, `<!-- </measure>${NOTE} --><note>`)),
    ],
  ])('gives the same score %s', (_, bytes) => {
    expect(readScore(bytes, 'STUDY.MID')).toEqual(readXml(STUDY_XML));
  });

  it('recognises MIDI under another extension', () => {
    expect(readScore(SCALE_MIDI, 'scale.xml').format).toBe('midi');
  });
});

describe('notices', () => {
  it('imports a score without notes and says so', () => {
    expect(readScore(encodeBars([writeNote('r')]), 'file').notices).toEqual([{ kind: 'no_notes' }]);
  });

  it('leaves out and counts notes that a piano lacks', () => {
    const bar = ['G0', 'A0', 'C8', 'D8'].map((name) => writeNote(name, 1)).join('');
    const { score, notices } = readScore(encodeBars([bar]), 'file');
    expect([listNotes(score), notices]).toEqual([
      ['R 21@1', 'R 108@2'],
      [{ kind: 'notes_out_of_range', noteCount: 2 }],
    ]);
  });
});

describe('refusals', () => {
  function understateSizes(archive) {
    const view = Buffer.from(archive);
    view.writeUInt32LE(100, 22);
    view.writeUInt32LE(100, view.lastIndexOf('PK\x01\x02') + 24);
    return view;
  }

  it.each([
    ['an empty file', () => new Uint8Array(), 'empty'],
    ['a file over 10 MB', () => new Uint8Array(10 * MEGABYTE + 1), 'too_large'],
    [
      'an archive over 25 MB unzipped',
      () => zipSync({ 'a.xml': new Uint8Array(25 * MEGABYTE + 1) }, { level: 1 }),
      'too_large_unzipped',
    ],
    [
      'an archive that understates its size',
      () => understateSizes(zipSync({ 'a.xml': STUDY_BYTES })),
      'damaged',
    ],
    ['5,001 bars', () => encodeBars(new Array(5001).fill(NOTE)), 'too_many_bars'],
    [
      '100,001 notes',
      () => encodeBars(['<note><pitch><step>C</step><octave>4</octave></pitch></note>'.repeat(100_001)]),
      'too_many_notes',
    ],
    [
      '20,001 played bars',
      () => encodeBars([`${NOTE}<barline><repeat direction="backward" times="20001"/></barline>`]),
      'too_many_played_bars',
    ],
    ['100,001 rests', () => encodeBars(['<note><rest/></note>'.repeat(100_001)]), 'too_many_notes'],
    ['a megabyte in one bar', () => encodeBars(['<a/>'.repeat(250_001)]), 'damaged'],
    [
      '20,000 characters in one note',
      () => encodeBars([writeNote('C4', 4, '<a/>'.repeat(5_000))]),
      'damaged',
    ],
    ['half a document', () => STUDY_BYTES.slice(0, STUDY_BYTES.length / 2), 'truncated'],
    ['half an archive', () => STUDY_MXL.slice(0, STUDY_MXL.length / 2), 'truncated'],
    [
      'a megabyte of header',
      () => strToU8(writeMusicXml([{ bars: [NOTE] }], '<a/>'.repeat(250_000))),
      'damaged',
    ],
    ['mismatched tags', () => strToU8(STUDY_XML.replace('</step>', '</octave>')), 'damaged'],
    ['a note without a step', () => strToU8(STUDY_XML.replace('<step>C', '<step>')), 'damaged'],
    ['an endless note', () => encodeBars([writeNote('C4', 1e12)]), 'damaged'],
    ['an unknown encoding', () => strToU8(declareEncoding('x-unknown')), 'unsupported_encoding'],
    ['a web page', () => strToU8('<html><body>Not found</body></html>'), 'not_a_score'],
    ['a text document', () => zipSync({ 'word/document.xml': strToU8('<document/>') }), 'not_a_score'],
    ['an .mxl file inside a zip archive', () => zipSync({ 'study.mxl': STUDY_MXL }), 'archive'],
    ['a MIDI file inside a zip archive', () => zipSync({ 'Scales/C.MID': SCALE_MIDI }), 'archive'],
    ['a PDF', () => strToU8('%PDF-1.7'), 'pdf'],
    ['a photo', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'image'],
    ['an MP3', () => strToU8('ID3\x04'), 'audio'],
    ['an .mscz project', () => zipSync({ 'a.mscx': strToU8('<museScore/>') }), 'musescore_project'],
    ['an .mscx project', () => strToU8('<museScore version="4.0"></museScore>'), 'musescore_project'],
  ])('refuses %s', (_, createBytes, reason) => {
    expect(getOutcome(createBytes())).toBe(reason);
  });

  it('accepts 5,000 bars', () => {
    expect(getOutcome(encodeBars(new Array(5000).fill(NOTE)))).toBe('imported');
  });
});

it('reports progress that never falls', () => {
  const progressValues = [...readScoreSource(STUDY_MXL, 'file')];
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
});

describe.each([
  ['MusicXML', strToU8(STUDY_XML.trim())],
  ['.mxl', STUDY_MXL],
  ['MIDI', SCALE_MIDI],
])('a damaged %s file', (_, bytes) => {
  const parameters = { seed: 2027, numRuns: 400 };
  const byteIndex = fc.integer({ min: 0, max: bytes.length - 1 });

  it('is refused wherever it is cut off', () => {
    const property = fc.property(byteIndex, (length) => getOutcome(bytes.slice(0, length)) !== 'imported');
    expect(fc.check(property, parameters).counterexample).toBeNull();
  });

  it('gives a score or an import error whichever bytes change', () => {
    const changes = fc.array(fc.tuple(byteIndex, fc.integer({ min: 0, max: 255 })), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.property(changes, (indexedValues) => {
      const changedBytes = bytes.slice();
      for (const [index, value] of indexedValues) changedBytes[index] = value;
      getOutcome(changedBytes);
    });
    expect(fc.check(property, parameters).counterexample).toBeNull();
  });
});

it('keeps every chord within its bar whichever numbers of a document change', () => {
  const values = fc.constantFrom('', '0', '-1', '0.5', '7', '99', '1e9', '1e400', 'x');
  const property = fc.property(
    fc.dictionary(fc.nat(60).map(String), values, { maxKeys: 4 }),
    (valuesByIndex) => {
      let index = 0;
      const bytes = strToU8(
        STUDY_XML.replace(/(?<=[>"])\d+(?=[<"])/g, (text) => valuesByIndex[index++] ?? text),
      );
      if (getOutcome(bytes) !== 'imported') return true;
      return readScore(bytes, 'file').score.bars.every(({ voices, durationTicks }) =>
        voices.every(({ chords }) =>
          chords.every((chord) => chord.tick >= 0 && chord.tick + chord.durationTicks <= durationTicks),
        ),
      );
    },
  );
  expect(fc.check(property, { seed: 2027, numRuns: 500 }).counterexample).toBeNull();
});
