import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { InputSetup } from './InputSetup';

export function InputPickerScreen({ navigation }: StackScreenProps<'InputPicker'>): ReactElement {
  return (
    <InputSetup
      heading={
        <ScreenHeader
          title="Your keyboard"
          subtitle="Connect one, or play on the screen."
          onBack={navigation.goBack}
        />
      }
      actionLabel="Done"
      onDone={navigation.goBack}
    />
  );
}
