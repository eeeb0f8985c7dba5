import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';
import { server } from '@test/server';

test('claims no saved content on a screen that has none', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);

  await renderApp({ session: await server.createMemberSession(), services });

  await screen.findByText('This will load when you reconnect.');
  expect(screen.getByText("You're offline. Reconnect to update.")).toBeOnTheScreen();
});
