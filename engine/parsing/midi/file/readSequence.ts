import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strToU8 } from 'fflate';
import { type MidiEvent, type MidiHeader, parseMidi } from 'midi-file';

import { getOrCreate } from '@/engine/collections/getOrCreate';
import { PITCH_COUNT } from '@/engine/input/midiValues';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import { MAX_FIFTHS } from '@/engine/theory/pitch';
import type { ImportTask } from '@/types/importing';

import { ImportError } from '../../importError';
import { checkLimit } from '../../limits';
import { DEFAULT_QUARTER_BPM } from '../timing/tempoMap';
import type { MidiNote, MidiPart, MidiSequence } from '../types';
import { joinChunks, splitChunks } from './chunks';
import { scanTrack } from './scanTrack';

const DRUM_CHANNEL = 9;
const MAX_BEAT_COUNT = 32;
const BEAT_VALUES = [1, 2, 4, 8, 16, 32];
/** Bounds the memory of each event map. A tempo on every 16th of 5,000 bars stays below it. */
const MAX_MAP_LENGTH = 100_000;

interface ReaderState {
  sequence: MidiSequence;
  noteCount: number;
  /** The latest program of each channel. Some files set it in a track without notes. */
  programs: Map<number, number>;
}

interface TrackState {
  trackIndex: number;
  name: string;
  partsByChannel: Map<number, MidiPart>;
  /** The sounding notes of each channel and pitch, oldest first. */
  openNotes: Map<number, MidiNote[]>;
}

/** An SMPTE division counts seconds, which become quarter notes at the default tempo. */
function getFileTicksPerQuarter({
  ticksPerBeat,
  framesPerSecond = 0,
  ticksPerFrame = 0,
}: MidiHeader): number {
  const frameRate = framesPerSecond === 29 ? 29.97 : framesPerSecond;
  const fileTicksPerQuarter = ticksPerBeat ?? (frameRate * ticksPerFrame * 60) / DEFAULT_QUARTER_BPM;
  if (fileTicksPerQuarter === 0) throw new ImportError('damaged', 'header division is 0');
  return fileTicksPerQuarter;
}

/** midi-file returns one Latin-1 character per byte. */
function decodeTrackName(text: string): string {
  const bytes = strToU8(text, true);
  return legacyHookDecode(bytes, 'utf-8');
}

function startNote(state: ReaderState, track: TrackState, channel: number, note: MidiNote): void {
  if (note.pitch >= PITCH_COUNT) throw new ImportError('damaged', `pitch ${note.pitch} exceeds 127`);
  checkLimit('noteCount', ++state.noteCount);
  const { trackIndex, partsByChannel, openNotes } = track;
  const part = getOrCreate(partsByChannel, channel, () => ({
    id: `${trackIndex}:${channel}`,
    trackIndex,
    channel,
    trackName: '',
    program: state.programs.get(channel) ?? 0,
    notes: [],
  }));
  part.notes.push(note);

  const noteKey = channel * PITCH_COUNT + note.pitch;
  const soundingNotes = getOrCreate(openNotes, noteKey, () => []);
  // Two voices may overlap on one key. A third strike means that a note-off is missing.
  if (soundingNotes.length === 2) endNote(track, noteKey, soundingNotes[1].startTick);
  soundingNotes.push(note);
}

function endNote(track: TrackState, noteKey: number, tick: number): void {
  const note = track.openNotes.get(noteKey)?.shift();
  if (note) note.endTick = tick;
}

function appendMapEvent<Event>(events: Event[], event: Event): void {
  if (events.length < MAX_MAP_LENGTH) events.push(event);
}

function applyEvent(state: ReaderState, track: TrackState, event: MidiEvent, tick: number): void {
  const { tempos, meters, keys } = state.sequence;
  switch (event.type) {
    case 'noteOn': {
      const note = { pitch: event.noteNumber, velocity: event.velocity, startTick: tick, endTick: tick };
      if (event.channel !== DRUM_CHANNEL) startNote(state, track, event.channel, note);
      break;
    }
    case 'noteOff':
      endNote(track, event.channel * PITCH_COUNT + event.noteNumber, tick);
      break;
    case 'programChange':
      state.programs.set(event.channel, event.programNumber);
      break;
    case 'trackName':
      track.name ||= decodeTrackName(event.text);
      break;
    case 'setTempo':
      if (event.microsecondsPerBeat === 0) break;
      appendMapEvent(tempos, { tick, quarterBpm: 60_000_000 / event.microsecondsPerBeat });
      break;
    case 'timeSignature': {
      const { numerator: beatCount, denominator: beatValue } = event;
      if (beatCount === 0 || beatCount > MAX_BEAT_COUNT || !BEAT_VALUES.includes(beatValue)) break;
      appendMapEvent(meters, { tick, meter: { beatCount, beatValue } });
      break;
    }
    case 'keySignature':
      if (Math.abs(event.key) > MAX_FIFTHS) break;
      appendMapEvent(keys, { tick, trackIndex: track.trackIndex, fifths: event.key });
      break;
    case 'endOfTrack':
      for (const note of [...track.openNotes.values()].flat()) note.endTick = tick;
      break;
  }
}

/** Reads the pitched notes and the event maps of a Standard MIDI File or an RMID file. */
export function* readSequence(bytes: Uint8Array): ImportTask<MidiSequence> {
  const { headerData, trackData } = splitChunks(bytes);
  const { header } = parseMidi(joinChunks(headerData, []));
  const { format } = header;
  if (format > 2) throw new ImportError('damaged', `header format ${format} exceeds 2`);
  const fileTicksPerQuarter = getFileTicksPerQuarter(header);
  const trackCount = trackData.length;
  const sequence: MidiSequence = {
    format,
    trackCount,
    title: '',
    parts: [],
    tempos: [],
    meters: [],
    keys: [],
  };
  const state: ReaderState = { sequence, noteCount: 0, programs: new Map() };

  let trackStartTick = 0;
  for (const [trackIndex, data] of trackData.entries()) {
    const track: TrackState = { trackIndex, name: '', partsByChannel: new Map(), openNotes: new Map() };
    let tick = trackStartTick;
    for (const { eventBytes, fileTicks, scannedLength } of scanTrack(data)) {
      const [events] = parseMidi(joinChunks(headerData, eventBytes)).tracks;
      events.forEach((event, eventIndex) => {
        tick = trackStartTick + (fileTicks[eventIndex] * TICKS_PER_QUARTER) / fileTicksPerQuarter;
        applyEvent(state, track, event, tick);
      });
      yield (data.byteOffset - bytes.byteOffset + scannedLength) / bytes.length;
    }
    for (const part of track.partsByChannel.values()) sequence.parts.push({ ...part, trackName: track.name });
    // The first track's name is the title, unless it is one of several tracks with notes.
    if (trackIndex === 0 && (trackCount === 1 || sequence.parts.length === 0)) sequence.title = track.name;
    // The tracks of format 2 are played one after another.
    if (format === 2) trackStartTick = Math.ceil(tick / TICKS_PER_QUARTER) * TICKS_PER_QUARTER;
  }

  // Tempo events do not change the speed of a file that is timed in SMPTE frames.
  if (header.ticksPerBeat === undefined) sequence.tempos = [];
  for (const events of [sequence.tempos, sequence.meters, sequence.keys]) {
    events.sort((first, second) => first.tick - second.tick);
  }
  return sequence;
}
