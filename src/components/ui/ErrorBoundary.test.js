import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

test('after a crash, the button mounts the app again', () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  const readText = jest.fn(() => {
    throw new Error('Render failed.');
  });
  const Content = () => <AppText>{readText()}</AppText>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  readText.mockReturnValue('Benefits');

  fireEvent.press(screen.getByRole('button', { name: 'Back to Perkbell' }));

  expect(screen.getByText('Benefits')).toBeOnTheScreen();
});
