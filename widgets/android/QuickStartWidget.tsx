import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { FILLED_ICONS, ICON_PATHS } from '@/components/ui/iconPaths';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';
import type { QuickAction } from '@/types/widgets';

import { FRAME_STYLE, getLinkProps, getTextStyle } from './frame';

const ICON_SIZE = 22;
const TILE_GAP = 6;

function drawIcon(icon: QuickAction['icon'], color: string): string {
  const fill = FILLED_ICONS.includes(icon) ? color : 'none';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[icon]}" fill="${fill}" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

function ActionTile({ action }: { action: QuickAction }): ReactElement {
  const color = action.isPrimary ? Colors.inverseText : Colors.primary;
  return (
    <FlexWidget
      {...getLinkProps(action.url)}
      accessibilityLabel={action.label}
      style={{
        flex: 1,
        width: 0,
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radius.row,
        backgroundColor: action.isPrimary ? Colors.primary : Colors.primaryTint,
      }}
    >
      <SvgWidget svg={drawIcon(action.icon, color)} style={{ width: ICON_SIZE, height: ICON_SIZE }} />
      <TextWidget
        text={action.label}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={getTextStyle('smallStrong', color)}
      />
    </FlexWidget>
  );
}

export function QuickStartWidget({ actions }: { actions: QuickAction[] }): ReactElement {
  return (
    <FlexWidget style={{ ...FRAME_STYLE, padding: 9, flexGap: TILE_GAP, backgroundColor: Colors.card }}>
      {[actions.slice(0, 2), actions.slice(2)].map((rowActions, rowIndex) => (
        <FlexWidget
          key={rowIndex}
          style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row', flexGap: TILE_GAP }}
        >
          {rowActions.map((action) => (
            <ActionTile key={action.icon} action={action} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
