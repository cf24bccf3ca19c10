/** Fakes of expo-audio, expo-file-system and expo-asset, as far as services/audio uses them. */
import { decodeWav, encodeWav } from '@/engine/audio/wav';

const SAMPLE_RATE = 22050;

export const device = {
  files: new Map<string, Uint8Array>(),
  playlists: [] as FakePlaylist[],
  players: [] as FakePlayer[],
  audioMode: undefined as object | undefined,
  /** The time from `play` until the position moves. */
  startDelayMs: 0,
  /** How long the reported position sticks at 20 ms while the audio plays on, as on Android. */
  positionStallMs: 0,
  /** Silence that the player inserts between two tracks. */
  joinGapMs: 0,
  /** Audio milliseconds per system millisecond. */
  playbackSpeed: 1,
  isDiskFull: false,
};

export function resetDevice(): void {
  Object.assign(device, { files: new Map(), playlists: [], players: [], audioMode: undefined });
  Object.assign(device, {
    startDelayMs: 0,
    positionStallMs: 0,
    joinGapMs: 0,
    playbackSpeed: 1,
    isDiskFull: false,
  });
}

class FakePlaylist {
  tracks: { uri: string; pcm: Int16Array; addTimeMs: number }[] = [];
  startTimeMs = Infinity;
  pauseTimeMs = Infinity;
  isReleased = false;

  add({ uri }: { uri: string }): void {
    this.tracks.push({ uri, pcm: decodeWav(device.files.get(uri)!), addTimeMs: performance.now() });
  }
  play(): void {
    this.startTimeMs = performance.now() + device.startDelayMs;
  }
  pause(): void {
    this.pauseTimeMs = Math.min(this.pauseTimeMs, performance.now());
  }
  destroy(): void {}
  release(): void {
    this.isReleased = true;
  }

  private getTrackPosition() {
    let remainingMs =
      Math.max(0, Math.min(performance.now(), this.pauseTimeMs) - this.startTimeMs) * device.playbackSpeed;
    let trackStartMs = 0;
    for (let index = 0; ; index++) {
      const durationMs = (this.tracks[index].pcm.length * 1000) / SAMPLE_RATE;
      if (remainingMs < durationMs + device.joinGapMs || index === this.tracks.length - 1) {
        return { index, durationMs, trackStartMs, positionMs: Math.min(remainingMs, durationMs) };
      }
      remainingMs -= durationMs + device.joinGapMs;
      trackStartMs += durationMs;
    }
  }

  /** The amount of audio that has been heard. */
  getHeardMs(): number {
    const { trackStartMs, positionMs } = this.getTrackPosition();
    return trackStartMs + positionMs;
  }

  get currentStatus() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    const { index, durationMs, positionMs } = this.getTrackPosition();
    if (!device.files.has(this.tracks[index].uri))
      throw new Error(`track ${index} was deleted while playing`);
    const isStalled = performance.now() < this.startTimeMs + device.positionStallMs;
    const isLoaded = performance.now() >= this.startTimeMs;
    return {
      currentIndex: index,
      // Android reports whole milliseconds.
      currentTime: Math.round(isStalled ? Math.min(20, positionMs) : positionMs) / 1000,
      duration: durationMs / 1000,
      playing: isLoaded && this.pauseTimeMs === Infinity,
      isBuffering: !isLoaded,
      isLoaded,
    };
  }
}

class FakePlayer {
  volume = 1;
  playing = false;
  isAtStart = true;
  /** For each `play`, the source and whether it was heard from its start. */
  plays: { source: number; isAtStart: boolean; volume: number }[] = [];
  source: number;
  emitStatus: (status: { error: string | null }) => void = () => undefined;

  constructor(source: number) {
    this.source = source;
  }
  addListener(_eventName: string, listener: FakePlayer['emitStatus']): void {
    this.emitStatus = listener;
  }
  play(): void {
    this.plays.push({ source: this.source, isAtStart: this.isAtStart, volume: this.volume });
    Object.assign(this, { playing: true, isAtStart: false });
  }
  pause(): void {
    this.playing = false;
  }
  replace(source: number): void {
    Object.assign(this, { source, isAtStart: true });
  }
  async seekTo(seconds: number, toleranceBeforeMs = Infinity, toleranceAfterMs = Infinity): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 10));
    this.isAtStart = seconds === 0 && toleranceBeforeMs === 0 && toleranceAfterMs === 0;
  }
}

export const expoAudio = {
  createAudioPlaylist: () => device.playlists[device.playlists.push(new FakePlaylist()) - 1],
  createAudioPlayer: (source: number) => device.players[device.players.push(new FakePlayer(source)) - 1],
  setAudioModeAsync: async (audioMode: object) => void (device.audioMode = audioMode),
};

class FakePath {
  uri: string;
  constructor(...segments: (string | FakePath)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }
  private getUris(): string[] {
    return [...device.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists(): boolean {
    return this.getUris().length > 0;
  }
  create(): void {}
  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.getUris().forEach((uri) => device.files.delete(uri));
  }
  write(bytes: Uint8Array): void {
    if (device.isDiskFull) throw new Error('ENOSPC');
    device.files.set(this.uri, bytes);
  }
  /** Every asset holds one second of a constant level. */
  async bytes(): Promise<Uint8Array> {
    return encodeWav(new Int16Array(SAMPLE_RATE).fill(10_000));
  }
}

export const expoFileSystem = { File: FakePath, Directory: FakePath, Paths: { cache: 'file:///cache' } };

export const expoAsset = {
  Asset: {
    fromModule: (assetId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///assets/${assetId}` }),
    }),
  },
};
