import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('an error is announced with the label of its field', () => {
  render(<TextField label="Email" value="" />);

  screen.rerender(<TextField label="Email" value="" error="Enter your email." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Email: Enter your email.',
  );
});

test('a wrapping field turns pasted line breaks into spaces', () => {
  const onChangeText = jest.fn();
  render(<TextField isWrapping label="Title" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Airport\r\nlounge');

  expect(onChangeText).toHaveBeenCalledWith('Airport lounge');
});
