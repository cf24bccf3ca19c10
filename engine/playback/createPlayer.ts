import { PEDAL_DOWN_VALUE } from '@/engine/input/midiValues';
import { MS_PER_MINUTE } from '@/engine/math/time';
import { createEmitter } from '@/engine/store/createEmitter';
import { createStateStore } from '@/engine/store/createStateStore';
import type { Expectation } from '@/types/expectation';
import type { InputEvent } from '@/types/input';
import type {
  AttemptEnding,
  FinishedSession,
  Interruption,
  Player,
  PlayerInput,
  PlayerState,
  PlayerStatus,
  PlayerTools,
  TempoAdaptation,
} from '@/types/player';

import { createAttempt, isEndingScored } from './attempt';
import { findNearestPlayedBarIndex } from './barOrder';
import { createKeyStates } from './createKeyStates';
import { createNextNoteDisplay } from './createNextNoteDisplay';
import { createPlayingTimer } from './createPlayingTimer';
import { createScoreMarks } from './createScoreMarks';
import { createTransport, type Transport } from './createTransport';
import { computeTempoAdaptation, createPass, areInputsEquivalent, type Pass, type PlayedPass } from './pass';
import {
  applyToolChanges,
  findPlayedBarIndexAfterChange,
  getInitialTools,
  getToolsForSeek,
  type PlayerSetup,
} from './setup';
import { areToolsEquivalent, isNewLoop } from './tools';

const READY_EXPECTATION: Expectation = { kind: 'ready' };
export const NO_EXPECTATION: Expectation = { kind: 'none' };
/** A loop returns to the ready state after this long without a key, so that it cannot run unattended. */
const MAX_SILENT_LOOP_MS = 10 * MS_PER_MINUTE;

export function createPlayer(setup: PlayerSetup): Player {
  const { mode, audioOutput, startedAt } = setup;
  const isGrade = mode === 'grade';
  const marks = createScoreMarks();
  const keyStates = createKeyStates();
  const nextNotes = createNextNoteDisplay(marks, keyStates, setup.hasKeyHints ?? true);
  const playingTimer = createPlayingTimer();
  const finishEmitter = createEmitter<[FinishedSession]>();

  let { input } = setup;
  let status: PlayerStatus = 'ready';
  let interruption: Interruption | undefined;
  let adaptation: TempoAdaptation | undefined;
  let isPedalDown = false;
  let silentLoopMs = 0;
  /** The last pass of the current loop that was played from start to end. */
  let lastCompletePass: PlayedPass | undefined;
  let transport = loadPass(createPass(setup, getInitialTools(setup), input), 0);
  const store = createStateStore(buildState());

  function loadPass(pass: Pass, playedBarIndex: number): Transport {
    return createTransport(pass, playedBarIndex, { audioOutput, marks, nextNotes });
  }

  function canStart(): boolean {
    return !isGrade || input.kind === 'midi';
  }

  function buildState(): PlayerState {
    const { tools, timeline } = transport.getPass();
    const idleExpectation = status === 'ready' && canStart() ? READY_EXPECTATION : NO_EXPECTATION;
    const expectation = transport.getPacer()?.expectation ?? idleExpectation;
    return { status, interruption, adaptation, tools, timeline, expectation, ...transport.getView() };
  }

  function haltPlayback(nextStatus: PlayerStatus, cause?: Interruption): void {
    transport.halt();
    playingTimer.suspend();
    status = nextStatus;
    interruption = cause;
    adaptation = undefined;
  }

  /** Discards the current pass and waits at a bar of a new one. */
  function replacePass(tools: PlayerTools, findPlayedBarIndex: (pass: Pass) => number = () => 0): void {
    haltPlayback('ready');
    const pass = createPass(setup, tools, input, transport.getPass());
    marks.clearFrom(0);
    transport = loadPass(pass, findPlayedBarIndex(pass));
  }

  function replacePassAfterChange(tools: PlayerTools): void {
    const state = store.getState();
    lastCompletePass = undefined;
    replacePass(tools, (pass) => findPlayedBarIndexAfterChange(setup, state, pass));
  }

  function start(nowMs: number): void {
    if (status === 'playing' || !canStart()) return;
    const pass = transport.getPass();
    if (status === 'ended') replacePass(pass.tools);
    else if (!areInputsEquivalent(input, pass.input)) replacePassAfterChange(pass.tools);
    status = 'playing';
    interruption = undefined;
    transport.start(nowMs);
    transport.advance(nowMs);
  }

  function finishSession(ending: AttemptEnding): void {
    haltPlayback('closed');
    const session = { mode, startedAt, playingMs: playingTimer.takePlayingMs() };
    const playedPass = lastCompletePass ?? transport.getPlayedPass();
    finishEmitter.emit({
      isScored: isEndingScored(mode, ending),
      getAttempt: () => createAttempt(playedPass, ending, session),
    });
  }

  function repeatLoop(playedPass: PlayedPass, tools: PlayerTools, nowMs: number): void {
    const hasKeys = playedPass.recording.some(({ match }) => match);
    if (hasKeys && playedPass.startMs === 0) lastCompletePass = playedPass;
    silentLoopMs = hasKeys ? 0 : silentLoopMs + playedPass.pass.timeline.durationMs;
    replacePass(tools);
    if (silentLoopMs < MAX_SILENT_LOOP_MS) start(nowMs);
    else silentLoopMs = 0;
  }

  function endPass(nowMs: number): void {
    if (mode !== 'play' && !transport.getPass().tools.loop) return finishSession('completed');
    haltPlayback('ended');
    const playedPass = transport.getPlayedPass();
    const { pass } = playedPass;
    const passAdaptation = computeTempoAdaptation(playedPass);
    const tempoPct = passAdaptation?.tempoPct ?? pass.tools.tempoPct;
    const tools = tempoPct === pass.tools.tempoPct ? pass.tools : { ...pass.tools, tempoPct };
    if (tools.loop) {
      repeatLoop(playedPass, tools, nowMs);
    } else {
      // The colours stay on the score until the piece is played again.
      transport = loadPass(createPass(setup, tools, input, pass), 0);
      transport.moveToEnd();
    }
    adaptation = passAdaptation;
  }

  function advance(nowMs: number): void {
    if (transport.advance(nowMs)) endPass(nowMs);
  }

  /** Returns whether the event belongs to the music, rather than only starting it. */
  function startOnPress(event: InputEvent, nowMs: number): boolean {
    const isPedalPress = event.type === 'sustain' && event.value >= PEDAL_DOWN_VALUE && !isPedalDown;
    if (status === 'ready' && isPedalPress) start(nowMs);
    if (event.type !== 'noteOn') return true;
    if (status === 'ready') start(nowMs);
    else if (transport.getPass().tools.loop && transport.getPacer()?.isExhausted()) endPass(nowMs);
    else return true;
    return transport.getPacer()?.isFirstKey(event.pitch) ?? false;
  }

  function handleInput(event: InputEvent, nowMs: number): void {
    const outcome = startOnPress(event, nowMs) ? transport.handleEvent(event, nowMs) : undefined;
    if (event.type === 'noteOn') keyStates.pressKey(event.pitch, outcome ?? 'pressed');
    else if (event.type === 'noteOff') keyStates.releaseKey(event.pitch);
    else isPedalDown = event.value >= PEDAL_DOWN_VALUE;
    if (status === 'playing') playingTimer.addKeyEvent(event.timeMs);
    transport.advance(nowMs);
  }

  function seekToBar(barIndex: number, nowMs: number): void {
    const state = store.getState();
    const tools = getToolsForSeek(setup, state.tools, barIndex);
    const isPausedAtBar =
      status === 'paused' && state.timeline.bars[state.playedBarIndex].barIndex === barIndex;
    if (!tools || isPausedAtBar) return;
    lastCompletePass = undefined;
    replacePass(
      tools,
      ({ timeline }) => findNearestPlayedBarIndex(timeline, barIndex, state.playedBarIndex) ?? 0,
    );
    if (state.status === 'playing') start(nowMs);
  }

  function changeTools(changes: Partial<PlayerTools>, nowMs: number): void {
    const state = store.getState();
    const tools = applyToolChanges(setup, state.tools, changes);
    if (areToolsEquivalent(tools, state.tools)) {
      if (tools.isClickOn !== state.tools.isClickOn && status === 'playing') haltPlayback('paused');
      transport.updatePass({ tools });
    } else {
      replacePassAfterChange(tools);
    }
    // A new loop waits, so that its ends can be adjusted.
    if (state.status === 'playing' && !isNewLoop(tools, state.tools)) start(nowMs);
  }

  function interrupt(cause: Interruption): void {
    if (cause !== 'audio_interrupted') keyStates.releaseAllKeys();
    if (status !== 'playing') return;
    if (!isGrade) haltPlayback('paused', cause);
    else if (cause !== 'audio_interrupted') finishSession(cause);
  }

  function setInput(nextInput: PlayerInput): void {
    const isKeyboardLost = input.kind === 'midi' && nextInput.kind === 'screen';
    input = nextInput;
    if (areInputsEquivalent(input, transport.getPass().input)) return transport.updatePass({ input });
    keyStates.releaseAllKeys();
    isPedalDown = false;
    // A paused pass is kept, in case its keyboard comes back.
    if (isKeyboardLost || isGrade) interrupt('keyboard_lost');
    if (status === 'playing') haltPlayback('paused');
    else if (status === 'ready') replacePassAfterChange(transport.getPass().tools);
  }

  /** A command does nothing once the session is closed, and publishes the state that it leaves. */
  function createCommand<Arguments extends unknown[]>(
    handler: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    return (...args) => {
      if (status === 'closed') return;
      handler(...args);
      store.setState(buildState());
    };
  }

  return {
    marks: marks.store,
    keyStates: keyStates.store,
    getState: store.getState,
    subscribe: store.subscribe,
    onFinish: finishEmitter.subscribe,
    takePlayingMs: playingTimer.takePlayingMs,
    setFingerLookup: nextNotes.setFingerLookup,
    advance: createCommand(advance),
    handleInput: createCommand(handleInput),
    start: createCommand(start),
    pause: createCommand(() => {
      if (status === 'playing' && !isGrade) haltPlayback('paused');
    }),
    restart: createCommand(() => {
      lastCompletePass = undefined;
      replacePass(transport.getPass().tools);
    }),
    seekToBar: createCommand(seekToBar),
    changeTools: createCommand(changeTools),
    setInput: createCommand(setInput),
    interrupt: createCommand(interrupt),
    stop: createCommand(() => finishSession('stopped')),
    close: createCommand(() => haltPlayback('closed')),
  };
}
