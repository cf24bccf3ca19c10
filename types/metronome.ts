export interface MetronomeSettings {
  bpm: number;
}
