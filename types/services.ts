import type { AudioOutput } from './audio';
import type { Clock } from './clock';
import type { Expectation } from './expectation';
import type { FilePicker } from './files';
import type { MidiInput } from './midi';
import type { ReportSink } from './reports';
import type { AppStorage } from './storage';
import type { Unsubscribe } from './store';
import type { WidgetSink } from './widgets';

export interface Haptics {
  notifySuccess(): void;
  notifyFailure(): void;
}

export interface ScreenLock {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}

/** Everything outside the app's own code. An entry point creates these and passes them to `App`. */
export interface Services {
  clock: Clock;
  midiInput: MidiInput;
  audioOutput: AudioOutput;
  storage: AppStorage;
  filePicker: FilePicker;
  reportSink: ReportSink;
  widgetSink: WidgetSink;
  haptics: Haptics;
  screenLock: ScreenLock;
  /** Lets an entry point observe what the screen is asking the player to play. */
  onExpectationChange?(expectation: Expectation): void;
}
