import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderComponent } from '@/test/harness/renderComponent';

import { EmptyState } from './EmptyState';
import { IconWell } from './IconWell';

it.each([
  [300, 1],
  [100, 0],
])('at a height of %d pt shows %d icons', (cardHeight, expectedIconCount) => {
  renderComponent(<EmptyState icon="search" title="No pieces found" message="No title matches." />);

  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: cardHeight } },
  });

  expect(screen.UNSAFE_queryAllByType(IconWell)).toHaveLength(expectedIconCount);
});
