import { screen } from '@testing-library/react-native';

import { fillApplicationForm } from '@test/accessSteps';
import { pressControl, renderApp } from '@test/renderApp';

test('a complete application shows the pending status and the 48-hour notice', async () => {
  await renderApp();

  await fillApplicationForm();
  await pressControl('Submit application');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Reviewed within 48 hours.')).toBeOnTheScreen();
});
