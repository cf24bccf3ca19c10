import { CommonActions, type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { formatLink, resolveLink } from '@/engine/widgets/links';
import { useNextSteps } from '@/hooks/today/useNextSteps';

import type { StackParamList } from './routes';

/** Opens `url` above Today, once the next steps are known. A screen that is already open is left as it is. */
export function LinkOpener({ url, onOpened }: { url: string; onOpened(): void }): null {
  const navigation = useNavigation<NavigationProp<StackParamList>>();
  const { status, steps } = useNextSteps();

  useEffect(() => {
    if (status === 'pending') return;
    const route = resolveLink(
      url,
      steps.map((step) => step.route),
    );
    const openRoute = navigation.getState()?.routes.at(-1);
    if (!openRoute || formatLink(openRoute) !== url) {
      const routes = route ? [{ name: 'Tabs' }, route] : [{ name: 'Tabs' }];
      navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    }
    onOpened();
  }, [url, status, steps, navigation, onOpened]);

  return null;
}
