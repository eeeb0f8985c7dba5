import { listCils } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { createMemberWithLead, openLeadDetail } from '@test/leads';
import { pressControl } from '@test/renderApp';
import { server } from '@test/server';

test("a CIL for another member's protected client is rejected with a conflict message", async () => {
  const project = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  const holder = await createMemberWithLead({ phone: '+201000000001' });
  await server.callFactory('cils/create_approved_cil', {
    leadId: holder.leadId,
    projectId: project.id,
  });
  const { session } = await createMemberWithLead({ phone: '+201000000001' });
  await openLeadDetail(session);

  await pressControl('Register CIL');
  await pressControl(/Lotus Park/, 'radio');
  expect(await screen.findByText('This client is already protected')).toBeOnTheScreen();
  await pressControl('Submit CIL');

  expect(
    await screen.findByText('Another member holds an active CIL for this client at this project.'),
  ).toBeOnTheScreen();
  expect((await listCils({}, session.requestOptions)).items).toEqual([]);
});
