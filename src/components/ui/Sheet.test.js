import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { AppText } from './AppText';
import { pressButton } from '../../../tests/support/renderApp';
import { FormSheet } from '../forms/UnsavedInput';

function SheetHost({ isDirty }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <PortalProvider>
      {isOpen && (
        <FormSheet title="Edit" isDirty={isDirty} onClose={() => setIsOpen(false)}>
          <AppText>Content</AppText>
        </FormSheet>
      )}
    </PortalProvider>
  );
}

test('Close removes a sheet without unsaved input', async () => {
  render(<SheetHost isDirty={false} />);

  await pressButton('Close');

  expect(screen.queryByText('Content')).not.toBeOnTheScreen();
});

test('a sheet with unsaved input stays open when the user keeps editing', async () => {
  render(<SheetHost isDirty />);
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
