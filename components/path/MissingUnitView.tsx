import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** For a link to a unit or a chapter that does not exist. */
export function MissingUnitView({ onOpenPath }: { onOpenPath(): void }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="stairs"
        title="This lesson was not found"
        message="The link leads to something that is not on the path."
      >
        <Button label="Open the path" onPress={onOpenPath} />
      </EmptyState>
    </Screen>
  );
}
