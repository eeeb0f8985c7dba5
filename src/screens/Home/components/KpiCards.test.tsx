import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

test.each([
  { card: 'Open leads', tab: 'Leads', earlierChip: 'Lost 0', expectedChip: 'All 0' },
  { card: 'Active deals', tab: 'Deals', earlierChip: 'Closed 0', expectedChip: 'Active 0' },
])(
  '$card opens $tab without its earlier filter',
  async ({ card, tab, earlierChip, expectedChip }) => {
    await renderApp({ session: await server.createMemberSession() });
    await openTab(tab);
    await pressControl(earlierChip);
    await openTab('Home');

    await pressControl(card);

    expect(await screen.findByRole('button', { name: expectedChip })).toBeSelected();
  },
);

test('Open leads clears the earlier search of Leads', async () => {
  await renderApp({ session: await server.createMemberSession() });
  await pressControl('Open leads');
  await fillField('Name or phone', 'Mona');
  await openTab('Home');

  await pressControl('Open leads');

  expect(screen.getByLabelText('Name or phone')).toHaveDisplayValue('');
});
