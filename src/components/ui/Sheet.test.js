import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { pressButton } from '../../../tests/support/renderApp';
import { FormSheet } from '../forms/UnsavedInput';

const HIDDEN = { includeHiddenElements: true };

function EditScreen({ isDirty }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <SheetHost>
      <AppText>Screen</AppText>
      {isOpen && (
        <FormSheet title="Edit" isDirty={isDirty} onClose={() => setIsOpen(false)}>
          <AppText>Content</AppText>
        </FormSheet>
      )}
    </SheetHost>
  );
}

test('Close removes a sheet without unsaved input', async () => {
  render(<EditScreen isDirty={false} />);

  await pressButton('Close');

  expect(screen.queryByText('Content', HIDDEN)).not.toBeOnTheScreen();
});

test('a sheet with unsaved input stays open when the user keeps editing', async () => {
  render(<EditScreen isDirty />);
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('an open sheet hides the screen from screen readers', () => {
  render(<EditScreen isDirty={false} />);

  expect(screen.getByText('Screen', HIDDEN)).not.toBeVisible();
});

test('closing the sheet returns the screen to screen readers', async () => {
  render(<EditScreen isDirty={false} />);

  await pressButton('Close');

  expect(await screen.findByText('Screen')).toBeVisible();
});

test('a sheet on top of another hides that one from screen readers', async () => {
  render(<EditScreen isDirty />);

  await pressButton('Close');

  await screen.findByText('Discard changes?');
  expect(screen.getByText('Content', HIDDEN)).not.toBeVisible();
});

test('a sheet that replaces another starts with its own state', () => {
  const InitialText = ({ text }) => <AppText>{useState(text)[0]}</AppText>;
  const buildHost = (name) => (
    <SheetHost>
      <Sheet key={name} title="Edit" onClose={() => {}}>
        <InitialText text={name} />
      </Sheet>
    </SheetHost>
  );
  render(buildHost('First'));

  screen.rerender(buildHost('Second'));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
