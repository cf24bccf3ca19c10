import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BarRange } from '@/types/score';
import type { TrainerId } from '@/types/trainers';

export type TabParamList = {
  Today: undefined;
  Practice: undefined;
  Library: undefined;
};

export type StackParamList = {
  FirstSession: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  InputPicker: undefined;
  Calibration: undefined;
  PieceDetail: { pieceId: string };
  /** With `loop`, the Player opens in time and with both hands, whatever tools the piece remembers. */
  Player: { pieceId: string; mode: 'play' | 'grade'; loop?: BarRange; tempoPct?: number };
  Report: { pieceId: string; runId: string };
  ScoringGuide: undefined;
  Plan: { pieceId: string };
  CoachPlayer: { pieceId: string; passageId: string };
  Metronome: undefined;
  PathMap: undefined;
  Unit: { unitId: number };
  UnitPlayer: { unitId: number; stage: 'try' | 'pass' };
  ChapterTest: { chapterIndex: number };
  Trainer: { trainerId: TrainerId; isReview?: boolean };
  SightReading: undefined;
  SightReadingPlayer: { level: number };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
