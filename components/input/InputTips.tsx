import type { ReactElement } from 'react';

import { type Tip, TipsCard } from '@/components/ui/TipsCard';

const TIPS: Tip[] = [
  {
    icon: 'usb',
    title: 'By cable',
    subtitle: 'Use the keyboard’s “USB to Host” socket. It connects by itself.',
  },
  {
    icon: 'bluetooth',
    title: 'By Bluetooth',
    subtitle: 'Switch on Bluetooth MIDI on the keyboard, not Bluetooth audio.',
  },
  {
    icon: 'keyboard',
    title: 'Without a keyboard',
    subtitle: 'Everything but graded runs works on the on-screen keys.',
  },
];

export function InputTips(): ReactElement {
  return <TipsCard title="Ways to play" tips={TIPS} />;
}
