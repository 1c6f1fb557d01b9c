import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes';
import { renderApp } from '../../tests/support/renderApp';
import { server } from '../../tests/support/server';

const waitUntilSplashIsHidden = ({ splashScreen }) =>
  waitFor(() => expect(splashScreen.isVisible).toBe(false));

test('the splash screen stays while the stored session is being read', () => {
  const services = createFakeServices(server.apiUrl);
  services.storage.getItem = () => new Promise(() => {});

  render(<App services={services} />);

  expect(services.splashScreen.isVisible).toBe(true);
});

test('signed out, the splash screen gives way to sign-in', async () => {
  await waitUntilSplashIsHidden(await renderApp());

  expect(screen.getByRole('heading')).toBeOnTheScreen();
});

test.each([true, false])(
  'with isOnboarded %s, the splash screen gives way to the first screen',
  async (isOnboarded) => {
    const member = await server.createMember({ isOnboarded });

    await waitUntilSplashIsHidden(await renderApp({ member }));

    expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
  },
);

test('after a crash at start, the splash screen gives way to the error notice', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});

  await waitUntilSplashIsHidden(await renderApp({ device: { timeZone: 'Invalid/Zone' } }));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
