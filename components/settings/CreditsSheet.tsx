import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Spacing } from '@/constants/layout';

const CREDITS = [
  {
    icon: 'speaker',
    title: 'Piano sound',
    subtitle:
      'Salamander Grand Piano V3 by Alexander Holm, shortened and mixed to mono. Creative Commons Attribution 3.0.',
  },
  {
    icon: 'note',
    title: 'Music symbols',
    subtitle: 'Bravura by Steinberg Media Technologies. SIL Open Font License 1.1.',
  },
  {
    icon: 'textSize',
    title: 'Lettering',
    subtitle:
      'Edwin by MuseScore in the music, and Poppins by the Poppins Project Authors. SIL Open Font License 1.1.',
  },
  { icon: 'edit', title: 'Engraving', subtitle: 'Notes are set with VexFlow. MIT License.' },
  {
    icon: 'library',
    title: 'Built-in pieces',
    subtitle: 'Public-domain music, in Clefstep’s own editions and arrangements.',
  },
] as const;

export function CreditsSheet({ isVisible, onClose }: { isVisible: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Credits" onClose={onClose}>
      {CREDITS.map(({ icon, ...text }, index) => (
        <ListRow
          key={icon}
          {...text}
          leading={<IconWell icon={icon} />}
          hasDivider={index > 0}
          style={styles.row}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: Spacing.md },
});
