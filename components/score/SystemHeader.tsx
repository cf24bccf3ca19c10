import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Colors } from '@/constants/colors';
import type { EngravedHeader } from '@/types/engraving';

import { NotationCanvas } from './NotationCanvas';

interface SystemHeaderProps {
  header: EngravedHeader;
  x: number;
  y: number;
  scale: number;
}

/** The brace, clefs and key signature. */
export const SystemHeader = memo(function SystemHeader({
  header,
  ...placement
}: SystemHeaderProps): ReactElement {
  return (
    <NotationCanvas {...placement} bounds={header.bounds}>
      <Path d={header.path} fill={Colors.notation} />
    </NotationCanvas>
  );
});
