import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '@test/renderApp';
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
