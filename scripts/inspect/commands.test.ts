import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeMusicXml, writeNote, writeTitle } from '@/test/fixtures/musicXmlFile';

import { UsageError } from './commandLine';
import * as content from './commands/content';
import * as engrave from './commands/engrave';
import * as grade from './commands/grade';
import * as plan from './commands/plan';
import * as score from './commands/score';
import * as sightReading from './commands/sight-reading';

const COMMANDS = { content, engrave, grade, plan, score, 'sight-reading': sightReading };
const FINGERING = '<notations><technical><fingering>2</fingering></technical></notations>';
const MUSIC_XML = writeMusicXml(
  [{ bars: [`<sound tempo="60"/>${writeNote('C5', 4, FINGERING)}`] }],
  writeTitle('One note'),
);
const NOTE = { id: 'n1', pitch: 60, onsetBeat: 0, durationBeats: 4, staff: 1, bar: 1 };
const KEY_PRESS = { type: 'noteOn', pitch: 60, velocity: 64 };
const PERFORMANCE = {
  tempoBpm: 60,
  barStartBeats: [0],
  scoreNotes: [NOTE],
  events: [{ ...KEY_PRESS, metronomicTimeMs: 0 }],
};

let directory;
beforeEach(() => void (directory = mkdtempSync(path.join(tmpdir(), 'inspect-'))));
afterEach(() => rmSync(directory, { recursive: true }));

function writeInput(fileName, text) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

function writePerformance(changes = {}) {
  return writeInput('performance.json', JSON.stringify({ ...PERFORMANCE, ...changes }));
}

function runInspect(commandName, ...args) {
  const log = jest.spyOn(console, 'log').mockImplementation();
  try {
    COMMANDS[commandName].runCommand(args);
    return log.mock.calls.map(([line]) => JSON.parse(line));
  } finally {
    log.mockRestore();
  }
}

describe.each(['score', 'engrave', 'plan', 'grade'])('%s', (commandName) => {
  it('reports a missing file', () => {
    const file = path.join(directory, 'missing');
    expect(runInspect(commandName, file)).toEqual([
      { file, error: 'This file could not be read.', errorDetail: 'There is no file at this path.' },
    ]);
  });

  it('reports a path that continues below a file', () => {
    const [result] = runInspect(commandName, path.join(writeInput('file', ''), 'child'));
    expect(result.errorDetail).toBe('There is no file at this path.');
  });

  it('reports a directory', () => {
    const [result] = runInspect(commandName, directory);
    expect(result.errorDetail).toBe('This path is a directory or a device, not a file.');
  });

  it('continues after a rejected file, in argument order', () => {
    const validPath = commandName === 'grade' ? writePerformance() : writeInput('valid.musicxml', MUSIC_XML);
    const filePaths = [writeInput('empty', ''), validPath, writeInput('corrupt', '{<')];
    expect(runInspect(commandName, ...filePaths).map(({ file, error }) => [file, error])).toEqual([
      [filePaths[0], 'This file could not be read.'],
      [filePaths[1], undefined],
      [filePaths[2], 'This file could not be read.'],
    ]);
  });
});

it.each([
  'score',
  'plan file --follow',
  'grade --follow',
  'grade file --folow',
  'engrave file --output-directory',
  'content extra',
  'sight-reading 1',
  'sight-reading 6 1',
  'sight-reading 1 0',
])('rejects the arguments "%s"', (commandLine) => {
  expect(() => runInspect(...commandLine.split(' '))).toThrow(UsageError);
});

it('describes a score', () => {
  expect(runInspect('score', writeInput('piece.musicxml', MUSIC_XML))).toMatchObject([
    {
      title: 'One note',
      writtenBarCount: 1,
      playedBarNumbers: [1],
      durationMs: 4000,
      notes: [{ barIndex: 0, onsetMs: 0, durationMs: 4000, pitch: 72, hand: 'R', finger: 2 }],
    },
  ]);
});

describe('engrave --output-directory', () => {
  it('writes an SVG file named after the score', () => {
    const outputDirectory = path.join(directory, 'output');
    runInspect('engrave', writeInput('piece.musicxml', MUSIC_XML), '--output-directory', outputDirectory);
    expect(readdirSync(outputDirectory)).toEqual(['piece.musicxml.svg']);
  });

  it('rejects the path of a file', () => {
    const filePath = writeInput('piece.musicxml', MUSIC_XML);
    expect(() => runInspect('engrave', filePath, '--output-directory', filePath)).toThrow(UsageError);
  });
});

describe('a performance', () => {
  it('is graded on metronomicTimeMs', () => {
    expect(runInspect('grade', writePerformance())).toMatchObject([
      { overall: 100, barScores: [100], loopBarRange: null, matchedNoteIds: ['n1'] },
    ]);
  });

  it('is followed on timeMs', () => {
    const filePath = writePerformance({ events: [{ ...KEY_PRESS, timeMs: 5000 }] });
    expect(runInspect('grade', filePath, '--follow')[0].matchedNoteIds).toEqual(['n1']);
  });

  it('may start with a byte order mark', () => {
    const filePath = writeInput('performance.json', `\uFEFF${JSON.stringify(PERFORMANCE)}`);
    expect(runInspect('grade', filePath)[0].overall).toBe(100);
  });

  it('has seven null components when nothing was heard', () => {
    const [{ components }] = runInspect('grade', writePerformance({ events: [] }));
    expect(Object.values(components)).toEqual([null, null, null, null, null, null, null]);
  });

  it.each([
    [{ tempoBpm: 0 }, 'performance/tempoBpm must be > 0'],
    [{ barStartBeats: [] }, 'performance/barStartBeats must NOT have fewer than 1 items'],
    [{ events: [KEY_PRESS] }, "performance/events/0 must have required property 'metronomicTimeMs'"],
    [{ scoreNotes: [{ ...NOTE, bar: 2 }] }, 'bar 2 of note n1 exceeds barStartBeats.length 1'],
  ])('with %j is rejected by the name of its field', (changes, expected) => {
    expect(runInspect('grade', writePerformance(changes))[0].errorDetail).toBe(expected);
  });
});
