import type { ReactElement } from 'react';

import { WelcomeHeading } from '@/components/input/WelcomeHeading';
import { useSettings } from '@/context/SettingsContext';

import { InputSetup } from './InputSetup';

export function FirstSessionScreen(): ReactElement {
  const { updateSettings } = useSettings();
  return (
    <InputSetup
      heading={<WelcomeHeading />}
      actionLabel="Continue"
      onDone={() => updateSettings({ isFirstSessionComplete: true })}
    />
  );
}
