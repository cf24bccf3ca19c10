import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TabHeader } from '@/components/navigation/TabHeader';
import { useDevice } from '@/context/DeviceContext';

import type { StackScreenProps } from './routes';

/** The header of Today and Practice, with the current input and Settings. */
export function InputTabHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const { device } = useDevice();
  return (
    <TabHeader
      title={title}
      deviceName={device?.name}
      onOpenInput={() => navigation.navigate('InputPicker')}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}
