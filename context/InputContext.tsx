import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { SCREEN_INPUT_ID } from '@/constants/settings';
import { getCapabilities } from '@/engine/input/capabilities';
import { createInputStream, type InputListener, type InputStream } from '@/engine/input/createInputStream';
import type { InputCapabilities, InputKind } from '@/types/input';
import type { InputProfile } from '@/types/settings';
import type { Unsubscribe } from '@/types/store';

import { useDevice } from './DeviceContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

const SUSTAIN_CONTROLLER = 64;
const SCREEN_KEY_VELOCITY = 80;
const EMPTY_PROFILE: InputProfile = {};

interface InputApi {
  inputKind: InputKind;
  /** The key of this input in `Settings.inputProfiles`. */
  inputId: string;
  profile: InputProfile;
  capabilities: InputCapabilities;
  /** Events of both inputs, on `Clock`, with the calibrated latency already subtracted. */
  subscribeToEvents(listener: InputListener): Unsubscribe;
  /** Sounds an on-screen key and sends its event. `systemTimeMs` is the timestamp of the touch. */
  pressScreenKey(pitch: number, systemTimeMs: number): void;
  releaseScreenKey(pitch: number, systemTimeMs: number): void;
}

const InputContext = createContext<InputApi | undefined>(undefined);

function useMidiEvents(stream: InputStream): void {
  const { midiInput, clock } = useServices();
  useEffect(() => {
    const subscriptions = [
      midiInput.onNoteOn((pitch, velocity, timeMs) =>
        stream.pushEvent({ type: 'noteOn', pitch, velocity, timeMs }, 'midi'),
      ),
      midiInput.onNoteOff((pitch, timeMs) => stream.pushEvent({ type: 'noteOff', pitch, timeMs }, 'midi')),
      midiInput.onCC((controller, value, timeMs) => {
        if (controller === SUSTAIN_CONTROLLER) stream.pushEvent({ type: 'sustain', value, timeMs }, 'midi');
      }),
      midiInput.onDisconnect(() => stream.releaseMidiKeys(clock.getTimeMs())),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [midiInput, clock, stream]);
}

/** Records, once each, that the keyboard has sent two different velocities and that it has sent a pedal. */
function useCapabilityDetection(
  stream: InputStream,
  deviceId: string | undefined,
  profile: InputProfile,
): void {
  const { updateInputProfile } = useSettings();
  useEffect(() => {
    let { hasSentPedal, hasSentVelocities } = profile;
    if (deviceId === undefined || (hasSentPedal && hasSentVelocities)) return;
    let firstVelocity: number | undefined;
    return stream.subscribe((event, source) => {
      if (source !== 'midi') return;
      if (event.type === 'sustain' && event.value > 0 && !hasSentPedal) {
        hasSentPedal = true;
        updateInputProfile(deviceId, { hasSentPedal });
      } else if (event.type === 'noteOn' && !hasSentVelocities) {
        firstVelocity ??= event.velocity;
        hasSentVelocities = event.velocity !== firstVelocity;
        if (hasSentVelocities) updateInputProfile(deviceId, { hasSentVelocities });
      }
    });
  }, [stream, deviceId, profile, updateInputProfile]);
}

export function InputProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, audioOutput } = useServices();
  const { inputProfiles } = useSettings().settings;
  const { device } = useDevice();
  const [stream] = useState(createInputStream);
  const inputKind = device ? 'midi' : 'screen';
  const inputId = device?.id ?? SCREEN_INPUT_ID;
  const profile = inputProfiles[inputId] ?? EMPTY_PROFILE;

  useMidiEvents(stream);
  useCapabilityDetection(stream, device?.id, profile);
  useEffect(() => {
    stream.setLatencies({
      midi: profile.latencyMs ?? 0,
      screen: inputProfiles[SCREEN_INPUT_ID]?.latencyMs ?? 0,
    });
  }, [stream, profile, inputProfiles]);

  const screenKeys = useMemo<Pick<InputApi, 'pressScreenKey' | 'releaseScreenKey'>>(
    () => ({
      pressScreenKey(pitch, systemTimeMs) {
        audioOutput.startNote(pitch, SCREEN_KEY_VELOCITY);
        const timeMs = clock.convertSystemTime(systemTimeMs);
        stream.pushEvent({ type: 'noteOn', pitch, velocity: SCREEN_KEY_VELOCITY, timeMs }, 'screen');
      },
      releaseScreenKey(pitch, systemTimeMs) {
        audioOutput.stopNote(pitch);
        stream.pushEvent({ type: 'noteOff', pitch, timeMs: clock.convertSystemTime(systemTimeMs) }, 'screen');
      },
    }),
    [audioOutput, clock, stream],
  );

  const api = useMemo<InputApi>(
    () => ({
      inputKind,
      inputId,
      profile,
      capabilities: getCapabilities(inputKind, profile),
      subscribeToEvents: stream.subscribe,
      ...screenKeys,
    }),
    [inputKind, inputId, profile, stream, screenKeys],
  );
  return <InputContext value={api}>{children}</InputContext>;
}

export function useInput(): InputApi {
  const api = useContext(InputContext);
  if (!api) throw new Error('useInput was called outside InputProvider');
  return api;
}
