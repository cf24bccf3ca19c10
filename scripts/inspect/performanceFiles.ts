import Ajv, { type SchemaObject } from 'ajv';
import { readFileSync } from 'node:fs';

import type { InputEvent } from '@/types/input';
import type { DynamicLevel } from '@/types/score';

import { InvalidFileError } from './fileResults';

export interface PerformanceNote {
  id: string;
  pitch: number;
  onsetBeat: number;
  durationBeats: number;
  staff: number;
  /** One-based, in playing order. */
  bar: number;
  isGrace?: boolean;
  dynamic?: DynamicLevel;
  inHairpin?: boolean;
  isStaccato?: boolean;
  hasOrnament?: boolean;
  isArpeggiated?: boolean;
  hasFermata?: boolean;
}

/** A recorded performance with its score, in which a beat is a quarter note. */
export interface Performance {
  tempoBpm: number;
  barStartBeats: number[];
  pedalMarks?: { startBeat: number; endBeat: number }[];
  scoreNotes: PerformanceNote[];
  events: (InputEvent & { metronomicTimeMs: number; scoreNoteId?: string })[];
}

/** The time of each event that a command reads. A file needs only that one. */
export type TimeField = 'timeMs' | 'metronomicTimeMs';

const NUMBER = { type: 'number' };
const INTEGER = { type: 'integer' };

function createObjectSchema(requiredProperties: Record<string, SchemaObject>): SchemaObject {
  return { type: 'object', properties: requiredProperties, required: Object.keys(requiredProperties) };
}

function createEventSchema(timeField: TimeField): SchemaObject {
  return {
    ...createObjectSchema({ [timeField]: NUMBER }),
    discriminator: { propertyName: 'type' },
    oneOf: [
      createObjectSchema({ type: { const: 'noteOn' }, pitch: INTEGER, velocity: NUMBER }),
      createObjectSchema({ type: { const: 'noteOff' }, pitch: INTEGER }),
      createObjectSchema({ type: { const: 'sustain' }, value: NUMBER }),
    ],
  };
}

function createPerformanceSchema(timeField: TimeField): SchemaObject {
  const note = createObjectSchema({
    pitch: INTEGER,
    onsetBeat: NUMBER,
    durationBeats: NUMBER,
    staff: INTEGER,
    bar: { ...INTEGER, minimum: 1 },
  });
  const pedalMark = createObjectSchema({ startBeat: NUMBER, endBeat: NUMBER });
  const schema = createObjectSchema({
    tempoBpm: { ...NUMBER, exclusiveMinimum: 0 },
    barStartBeats: { type: 'array', items: NUMBER, minItems: 1 },
    scoreNotes: { type: 'array', items: note },
    events: { type: 'array', items: createEventSchema(timeField) },
  });
  return {
    ...schema,
    properties: { ...schema.properties, pedalMarks: { type: 'array', items: pedalMark, nullable: true } },
  };
}

const ajv = new Ajv({ discriminator: true });
const VALIDATORS = {
  timeMs: ajv.compile<Performance>(createPerformanceSchema('timeMs')),
  metronomicTimeMs: ajv.compile<Performance>(createPerformanceSchema('metronomicTimeMs')),
};

function readJsonFile(filePath: string): unknown {
  const text = new TextDecoder().decode(readFileSync(filePath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InvalidFileError(`It is not JSON: ${(error as Error).message}`);
  }
}

/** Throws `InvalidFileError` when the file is not a `Performance` whose events have `timeField`. */
export function readPerformanceFile(
  filePath: string,
  timeField: TimeField = 'metronomicTimeMs',
): Performance {
  const performance = readJsonFile(filePath);
  const validatePerformance = VALIDATORS[timeField];
  if (!validatePerformance(performance)) {
    throw new InvalidFileError(ajv.errorsText(validatePerformance.errors, { dataVar: 'performance' }));
  }
  const barCount = performance.barStartBeats.length;
  const invalidNote = performance.scoreNotes.find(({ bar }) => bar > barCount);
  if (invalidNote) {
    throw new InvalidFileError(
      `bar ${invalidNote.bar} of note ${invalidNote.id} exceeds barStartBeats.length ${barCount}`,
    );
  }
  return performance;
}
