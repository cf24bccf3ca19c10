import type { ReactElement } from 'react';

import { type Tip, TipsCard } from '@/components/ui/TipsCard';

const TIPS: Tip[] = [
  {
    icon: 'speaker',
    title: 'Go by ear',
    subtitle: 'Wireless headphones can be a fifth of a second behind the screen.',
  },
  {
    icon: 'finger',
    title: 'Use one finger',
    subtitle: 'Any key will do. A steady beat matters more than a perfect one.',
  },
  {
    icon: 'keyboard',
    title: 'Once for each keyboard',
    subtitle: 'Every keyboard keeps its own delay, and so do the on-screen keys.',
  },
];

export function CalibrationGuideCard(): ReactElement {
  return <TipsCard title="For a good measurement" tips={TIPS} />;
}
