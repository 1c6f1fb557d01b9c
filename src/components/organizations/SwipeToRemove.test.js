import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SwipeToRemove } from './SwipeToRemove';

function buildRow(itemId) {
  return (
    <SwipeToRemove itemId={itemId} onRemove={jest.fn()}>
      <Text>Row</Text>
    </SwipeToRemove>
  );
}

test('an open row that is recycled is closed when its item returns', async () => {
  render(buildRow('first'), { wrapper: GestureHandlerRootView });
  fireEvent(screen.getByText('Row'), 'swipeableWillOpen');
  await screen.findByRole('button', { name: 'Remove' });

  screen.rerender(buildRow('second'));
  screen.rerender(buildRow('first'));

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Remove' })).not.toBeOnTheScreen(),
  );
});
