import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';

import { PieceDetailPane } from './PieceDetailPane';

export function PieceDetailScreen({ navigation, route }: StackScreenProps<'PieceDetail'>): ReactElement {
  return <PieceDetailPane pieceId={route.params.pieceId} onBack={() => navigation.goBack()} />;
}
