import type { Colors } from '@/constants/colors';

/**
 * The `'widget'` directive compiles a layout to a string that the widget extension evaluates on its own. A
 * layout can use only @expo/ui and its props, which are absent in the widget gallery's placeholder.
 */
export type LayoutProps<Content> = ({ colors: typeof Colors } & Content) | { colors?: undefined };
