export interface Clock {
  /** Monotonic milliseconds, anchored to the audio position while timed sound plays. */
  getTimeMs(): number;
  /** Converts a `performance.now()` timestamp, such as that of a touch or a MIDI packet, to this clock. */
  convertSystemTime(systemTimeMs: number): number;
  /** The calendar date and time. */
  getDate(): Date;
}
