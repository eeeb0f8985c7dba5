import { logOutMember } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('deletes the stored queries when the server refuses the session', async () => {
  await server.callFactory('inventory/create_unit', { code: 'B-204' });
  const session = await server.createMemberSession();
  await renderApp({ session });
  await openTab('Inventory');
  await screen.findByText(/B-204/);
  expect(await readStoredText()).toContain('B-204');

  await logOutMember(session.requestOptions);

  await waitFor(async () => expect(await readStoredText()).not.toContain('B-204'));
});
