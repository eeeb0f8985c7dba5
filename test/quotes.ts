import type { LoginResponse } from '@moftah/api-client';

import { createFakeServices } from './fakes/services';
import { pressControl, renderApp } from './renderApp';

export async function openMyQuotes(session: LoginResponse, services = createFakeServices()) {
  await renderApp({ session, services });
  await pressControl('Profile');
  await pressControl('My quotes');
  return services;
}
