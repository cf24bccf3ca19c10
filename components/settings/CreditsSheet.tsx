import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

const CREDITS = [
  {
    title: 'Piano sound',
    subtitle:
      'Salamander Grand Piano V3 by Alexander Holm, shortened and mixed to mono. Creative Commons Attribution 3.0.',
  },
  {
    title: 'Music symbols',
    subtitle: 'Bravura by Steinberg Media Technologies. SIL Open Font License 1.1.',
  },
  {
    title: 'Lettering',
    subtitle:
      'Edwin by MuseScore in the music, and Poppins by the Poppins Project Authors. SIL Open Font License 1.1.',
  },
  { title: 'Engraving', subtitle: 'Notes are set with VexFlow. MIT License.' },
  { title: 'Built-in pieces', subtitle: "Public-domain music, in Clefstep's own editions and arrangements." },
];

export function CreditsSheet({ isVisible, onClose }: { isVisible: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Credits" onClose={onClose}>
      {CREDITS.map((credit, index) => (
        <ListRow key={credit.title} {...credit} hasDivider={index > 0} />
      ))}
    </Sheet>
  );
}
