import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { LoadErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { DEFAULT_SETTINGS } from '@/constants/settings';
import { describeStorageError } from '@/engine/store/StorageError';
import type { InputProfile, Settings } from '@/types/settings';

import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

interface SettingsApi {
  settings: Settings;
  /** A change applies at once. If it cannot be saved, it holds until the app closes and a toast says so. */
  updateSettings(changes: Partial<Settings>): void;
  updateInputProfile(inputId: string, changes: InputProfile): void;
}

const SettingsContext = createContext<SettingsApi | undefined>(undefined);

interface SettingsProviderProps {
  children: ReactNode;
  onReadFailure?(): void;
}

/** Renders its children once the settings are read, since they decide the first screen. */
export function SettingsProvider({ children, onReadFailure }: SettingsProviderProps): ReactElement | null {
  const { storage } = useServices();
  const { showToast } = useToast();
  const [settings, setSettings] = useState<Settings>();
  const [hasReadFailed, setHasReadFailed] = useState(false);

  const readSettings = useCallback(() => {
    storage.getRecord({ name: 'settings' }).then(
      (storedSettings) => setSettings(storedSettings ?? DEFAULT_SETTINGS),
      () => setHasReadFailed(true),
    );
  }, [storage]);
  useEffect(readSettings, [readSettings]);
  useEffect(() => {
    if (hasReadFailed) onReadFailure?.();
  }, [hasReadFailed, onReadFailure]);

  const updaters = useMemo(() => {
    function applyUpdate(update: (current: Settings) => Settings): void {
      setSettings((current) => current && update(current));
      storage
        .updateRecord({ name: 'settings' }, (current = DEFAULT_SETTINGS) => update(current))
        .catch((error: unknown) =>
          showToast(`This setting was not saved. ${describeStorageError(error)}`, 'error'),
        );
    }
    return {
      updateSettings: (changes: Partial<Settings>) => applyUpdate((current) => ({ ...current, ...changes })),
      updateInputProfile: (inputId: string, changes: InputProfile) =>
        applyUpdate((current) => ({
          ...current,
          inputProfiles: {
            ...current.inputProfiles,
            [inputId]: { ...current.inputProfiles[inputId], ...changes },
          },
        })),
    };
  }, [storage, showToast]);
  const api = useMemo(() => settings && { settings, ...updaters }, [settings, updaters]);

  if (api) return <SettingsContext value={api}>{children}</SettingsContext>;
  if (!hasReadFailed) return null;
  return (
    <Screen>
      <LoadErrorState subject="Your progress" onRetry={readSettings} />
    </Screen>
  );
}

export function useSettings(): SettingsApi {
  const api = useContext(SettingsContext);
  if (!api) throw new Error('useSettings was called outside SettingsProvider');
  return api;
}
