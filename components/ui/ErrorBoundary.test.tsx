import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '@/test/harness/renderComponent';

import { ErrorBoundary } from './ErrorBoundary';

function renderFailingChild() {
  const fault = { isActive: true };
  const onError = jest.fn();
  function Child() {
    if (fault.isActive) throw new Error('injected render failure');
    return <Text>Recovered</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  renderComponent(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { fault, onError };
}

it('reports a render error once', () => {
  const { onError } = renderFailingChild();
  expect(onError).toHaveBeenCalledTimes(1);
});

it('renders its children again on "Try again"', () => {
  const { fault } = renderFailingChild();
  fault.isActive = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
