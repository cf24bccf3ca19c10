import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { RowCard } from '@/components/ui/RowCard';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import type { InputChoice } from '@/types/inputChoice';
import type { MidiDevice } from '@/types/midi';

import { InputProblemDialog } from './InputProblemDialog';

const TRANSPORT_NAMES: Record<MidiDevice['transport'], string> = { usb: 'USB', bluetooth: 'Bluetooth' };

function DeviceRow({ device, choice }: { device: MidiDevice; choice: InputChoice }): ReactElement {
  const isConnected = device.id === choice.connectedId;
  const isConnecting = device.id === choice.connectingId;
  const status = isConnected ? (
    <Pill label="Connected" tone="success" icon="check" />
  ) : (
    <Pill label="Connect" />
  );
  useAnnouncement(`${device.name} ${isConnected ? 'connected' : 'found'}`);
  return (
    <RowCard
      icon={device.transport}
      title={device.name}
      subtitle={isConnecting ? 'Connecting…' : TRANSPORT_NAMES[device.transport]}
      isSelected={isConnected}
      trailing={isConnecting ? <ActivityIndicator aria-hidden color={Colors.primary} /> : status}
      onPress={() => choice.onSelectDevice(device.id)}
      style={styles.row}
    />
  );
}

/** The available keyboards, the Bluetooth scan and the on-screen keys. */
export function InputList({ choice }: { choice: InputChoice }): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View style={[styles.list, !isTablet && styles.phoneList]}>
      {choice.devices.length === 0 && (
        <ListRow
          title="No keyboard connected"
          subtitle="Plug one in by USB and it appears here."
          leading={<IconWell icon="usb" tone="neutral" />}
          style={[styles.row, styles.emptyRow]}
        />
      )}
      {choice.devices.map((device) => (
        <DeviceRow key={device.id} device={device} choice={choice} />
      ))}
      <RowCard
        icon="bluetooth"
        title={choice.isScanning ? 'Looking for keyboards…' : 'Find Bluetooth keyboards'}
        trailing={choice.isScanning && <ActivityIndicator aria-hidden color={Colors.primary} />}
        onPress={choice.onScan}
        style={styles.row}
      />
      <RowCard
        icon="keyboard"
        title="Use on-screen keys"
        onPress={choice.onSelectScreenKeys}
        style={styles.row}
      />
      <InputProblemDialog choice={choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.sm },
  phoneList: { flexGrow: 1 },
  row: { flexGrow: 1 },
  emptyRow: {
    paddingHorizontal: 10,
    borderRadius: Radius.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: Colors.switchTrack,
  },
});
