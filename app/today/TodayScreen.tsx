import type { ReactElement } from 'react';

import { InputTabHeader } from '@/app/navigation/InputTabHeader';
import type { TabScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  return (
    <Screen isBesideRail header={<InputTabHeader title="Today" />}>
      <EmptyState icon="sun" title="Nothing planned yet" message="Start the path or import a piece.">
        <Button label="Start the path" onPress={() => navigation.navigate('PathMap')} />
        <Button label="Import a piece" variant="secondary" onPress={() => navigation.navigate('Library')} />
      </EmptyState>
    </Screen>
  );
}
