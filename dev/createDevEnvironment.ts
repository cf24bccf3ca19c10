import { createClock } from '@/services/audio/clock';
import { asyncKeyValueStore } from '@/services/storage/asyncKeyValueStore';
import { createStorageServices } from '@/services/storage/createStorageServices';
import type { Services } from '@/types/services';

import { createDevAudioOutput } from './audio/devAudioOutput';
import { createFakeMidi, type FakeMidi } from './fakeMidi';
import { devFilePicker } from './filePicker';
import { indexedDbFileStore } from './fileStore';
import { createSimulatedPianist, type SimulatedPianist } from './simulatedPianist';

export interface DevEnvironment {
  services: Services;
  midi: FakeMidi;
  pianist: SimulatedPianist;
}

export function createDevEnvironment(): DevEnvironment {
  const clock = createClock();
  const midi = createFakeMidi(clock);
  const pianist = createSimulatedPianist(midi, clock);
  const services: Services = {
    clock,
    midiInput: midi,
    audioOutput: createDevAudioOutput(clock),
    ...createStorageServices({ keyValueStore: asyncKeyValueStore, fileStore: indexedDbFileStore, clock }),
    filePicker: devFilePicker,
    widgetSink: { writeSummary: async () => undefined },
    haptics: { notifySuccess: () => undefined, notifyFailure: () => undefined },
    screenLock: { keepAwake: () => () => undefined },
    onExpectationChange: pianist.handleExpectation,
  };
  return { services, midi, pianist };
}
