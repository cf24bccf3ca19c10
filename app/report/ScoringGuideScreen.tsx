import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ScoringGuideView } from '@/components/report/ScoringGuideView';

export function ScoringGuideScreen({ navigation }: StackScreenProps<'ScoringGuide'>): ReactElement {
  return <ScoringGuideView onBack={navigation.goBack} />;
}
