import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { logOutMember } from '@moftah/api-client';
import { randomUUID } from 'expo-crypto';
import { ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

const SHEET_MESSAGE = /^Ask us about/;
const NOTIFICATION = {
  id: randomUUID(),
  refId: null,
  kind: 'lead_assigned',
  title: 'New lead',
  body: '',
};

async function openSupportSheet() {
  const session = await server.createMemberSession();
  const { services } = await renderApp({ session });
  await pressControl('Profile');
  await pressControl('Contact the network team');
  await screen.findByText(SHEET_MESSAGE);
  return { services };
}

test('no view between the window and the scroll view of a sheet takes a touch', async () => {
  await openSupportSheet();
  const sheet = within(screen.UNSAFE_getByType(FullWindowOverlay));

  const blockingViews = sheet
    .UNSAFE_getAllByType(View)
    .filter((view) => view.props.onStartShouldSetResponder?.())
    .filter((view) => within(view).UNSAFE_queryByType(ScrollView));

  expect(blockingViews.length).toBe(0);
});

test('shows a toast inside an open sheet', async () => {
  const { services } = await openSupportSheet();
  services.links.openUrl.mockRejectedValue(new Error('no app handles the URL'));

  await pressControl(/^Email/);

  const sheet = within(screen.UNSAFE_getByType(FullWindowOverlay));
  expect(await sheet.findByText('No app on this phone can open that.')).toBeOnTheScreen();
});

test('shows a notification banner inside an open sheet', async () => {
  const { services } = await openSupportSheet();

  act(() => services.push.emitMessage({ trigger: 'received', notification: NOTIFICATION }));

  const sheet = within(screen.UNSAFE_getByType(FullWindowOverlay));
  expect(sheet.getByText('New lead')).toBeOnTheScreen();
});

test('keeps a notification banner when its sheet closes', async () => {
  const { services } = await openSupportSheet();
  act(() => services.push.emitMessage({ trigger: 'received', notification: NOTIFICATION }));

  fireEvent.press(screen.getByLabelText('Close'));

  expect(screen.getByText('New lead')).toBeOnTheScreen();
});

test('hides a sheet when a push tap opens another screen', async () => {
  const { services } = await openSupportSheet();

  act(() => services.push.emitMessage({ trigger: 'tapped', notification: NOTIFICATION }));

  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);
});

test('a session revoked under two sheets leaves no window above Welcome', async () => {
  const session = await server.createMemberSession();
  await renderApp({ session });
  await openTab('Inventory');
  await pressControl('Filters');
  await pressControl(/^Status/);
  expect(screen.UNSAFE_getAllByType(FullWindowOverlay)).toHaveLength(2);

  await logOutMember(session.requestOptions);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);
});
