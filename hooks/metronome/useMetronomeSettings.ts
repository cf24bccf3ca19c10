import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useToast } from '@/context/ToastContext';
import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { describeStorageError } from '@/engine/store/StorageError';
import { useRecord } from '@/hooks/storage/useRecord';
import type { MetronomeSettings } from '@/types/metronome';

interface MetronomeSettingsState {
  /** `undefined` until the stored settings have been read. */
  settings: MetronomeSettings | undefined;
  hasReadFailed: boolean;
  retryRead(): void;
  changeSettings(settings: MetronomeSettings): void;
}

/** A drag of the tempo slider is saved once, not at every step. */
const SAVE_DELAY_MS = 400;

export function useMetronomeSettings(): MetronomeSettingsState {
  const { record, status, refetch, update } = useRecord({ name: 'metronomeSettings' });
  const { showToast } = useToast();
  const [draft, setDraft] = useState<MetronomeSettings>();
  const savedDraftRef = useRef(draft);

  const saveDraft = useEffectEvent(() => {
    if (!draft || draft === savedDraftRef.current) return;
    savedDraftRef.current = draft;
    update(() => draft).catch((error: unknown) =>
      showToast(`These settings were not saved. ${describeStorageError(error)}`, 'error'),
    );
  });

  useEffect(() => {
    if (!draft) return;
    const timer = setTimeout(() => saveDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => () => saveDraft(), []);

  return {
    settings: draft ?? (status === 'success' ? (record ?? DEFAULT_METRONOME_SETTINGS) : undefined),
    hasReadFailed: status === 'error',
    retryRead: refetch,
    changeSettings: setDraft,
  };
}
