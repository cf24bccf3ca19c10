import type { ImportErrorReason } from '@/types/importing';

export const IMPORT_ERROR_TITLE = 'This file could not be read.';

const IMPORT_ERROR_DETAILS: Record<ImportErrorReason, string> = {
  empty: 'It is empty. Download or export it again.',
  too_large: 'It is larger than 10 MB.',
  too_large_unzipped: 'It is larger than 25 MB once unpacked.',
  too_many_bars: 'It has more than 5,000 bars. Export one movement at a time.',
  too_many_notes: 'It has more than 100,000 notes. Export one movement at a time.',
  too_many_played_bars: 'With its repeats, it is more than 20,000 bars long.',
  inaccessible: 'It could not be opened. If it is in cloud storage, download it to this device first.',
  truncated: 'It is incomplete. Download or export it again.',
  damaged: 'It is damaged. Download or export it again.',
  unsupported_encoding: 'Its text encoding is not supported. Export it again as UTF-8.',
  not_a_score: 'It is not a MusicXML or MIDI score.',
  archive: 'It is a zip archive. Unpack it, then import the score inside.',
  pdf: 'It is a PDF, which holds only a picture of the music. Download the piece as MusicXML, or export MusicXML from the program that made it.',
  image: 'It is a picture. Look for a MusicXML or MIDI version of the piece.',
  audio: 'It is a sound recording. Look for a MusicXML or MIDI version of the piece.',
  musescore_project:
    'It is a MuseScore project. In MuseScore, choose File, then Export, then MusicXML, and import that file.',
};

/** A refusal of a file. `message` is for programmers and `detail` is the line that users see. */
export class ImportError extends Error {
  readonly reason: ImportErrorReason;
  readonly detail: string;

  constructor(reason: ImportErrorReason, message: string) {
    super(message);
    this.name = 'ImportError';
    this.reason = reason;
    this.detail = IMPORT_ERROR_DETAILS[reason];
  }
}
