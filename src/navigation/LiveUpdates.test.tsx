import { changeDealStage, logOutMember } from '@moftah/api-client';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { WebSocket } from 'ws';

import { createFakeServices } from '@test/fakes/services';
import { pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

const BANNER_LABEL = 'New notification: New lead. Mona Adel';

const emitSpy = jest.spyOn(WebSocket.prototype, 'emit');

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

async function waitForReadySocket() {
  await waitFor(() => expect(emitSpy).toHaveBeenCalledWith('message', expect.anything(), false));
  return emitSpy.mock.contexts.at(-1) as WebSocket;
}

async function createAssignedLead() {
  const session = await server.createMemberSession();
  const memberId = session.member.id;
  const { id: refId } = await server.callFactory('leads/create_lead', {
    ownerId: memberId,
    interest: 'Sea view chalet',
  });
  return { session, notificationFields: { memberId, refId } };
}

async function createPushNotification() {
  const { session, notificationFields } = await createAssignedLead();
  const { id } = await server.callFactory('notifications/create_notification', notificationFields);
  const { refId } = notificationFields;
  return {
    session,
    notification: { id, refId, kind: 'lead_assigned', title: 'New lead', body: 'Mona Adel' },
  };
}

test('the banner of a new notification opens its record', async () => {
  const { session, notificationFields } = await createAssignedLead();
  await renderApp({ session });
  await waitForReadySocket();

  await server.callFactory('notifications/send_notification', notificationFields);
  await pressControl(BANNER_LABEL);

  expect(await screen.findByText(/Sea view chalet/)).toBeOnTheScreen();
});

test('a deal that changes on another device updates Home', async () => {
  const session = await server.createMemberSession();
  const deal = await server.callFactory('deals/create_deal', {
    ownerId: session.member.id,
    salePriceEgp: 5_000_000,
  });
  await renderApp({ session });
  await waitForReadySocket();
  await screen.findByText('EGP 0');

  await changeDealStage(deal.id, { stage: 'reservation' }, session.requestOptions);

  expect(await screen.findByText('EGP 125,000')).toBeOnTheScreen();
});

test('a notification that arrives twice shows one banner', async () => {
  const { session, notification } = await createPushNotification();
  const { services } = await renderApp({ session });
  act(() => services.push.emitMessage({ trigger: 'received', notification }));
  await pressControl('Dismiss');

  act(() => services.push.emitMessage({ trigger: 'received', notification }));

  expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
});

test('a push tap opens its record', async () => {
  const { session, notification } = await createPushNotification();
  const { services } = await renderApp({ session });

  act(() => services.push.emitMessage({ trigger: 'tapped', notification }));

  expect(await screen.findByText(/Sea view chalet/)).toBeOnTheScreen();
});

test('a push tap that starts the app opens its record', async () => {
  const { session, notification } = await createPushNotification();
  const services = createFakeServices();
  services.push.emitMessage({ trigger: 'tapped', notification });

  await renderApp({ session, services });

  expect(await screen.findByText(/Sea view chalet/)).toBeOnTheScreen();
});

test('a push tap of an unknown kind opens the list', async () => {
  const { session, notification } = await createPushNotification();
  const services = createFakeServices();
  services.push.emitMessage({ trigger: 'tapped', notification: { ...notification, kind: 'new' } });

  await renderApp({ session, services });

  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

test('closes the socket in the background', async () => {
  await renderApp({ session: await server.createMemberSession() });
  const socket = await waitForReadySocket();

  setAppState('background');

  await waitFor(() => expect(socket.readyState).toBe(WebSocket.CLOSED));
});

test('refetches what it missed in the background', async () => {
  const { session, notificationFields } = await createAssignedLead();
  await renderApp({ session });
  await screen.findByText('Pending payout');
  setAppState('background');
  await server.callFactory('notifications/send_notification', notificationFields);

  setAppState('active');

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

test('a revoked session signs out an idle app', async () => {
  const session = await server.createMemberSession();
  await renderApp({ session });
  await waitForReadySocket();

  await logOutMember(session.requestOptions);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
