import { listApplications } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from './renderApp';
import { server } from './server';

export const APPLICANT_EMAIL = 'applicant@example.com';
export const NEW_PASSWORD = 'new-test-password';

/** Opens Apply from Welcome and fills in every required field. */
export async function fillApplicationForm() {
  await pressControl('Apply to join');
  await fillField('Full name', 'Yasmin Khaled');
  await fillField('Mobile', '01000000200');
  await fillField('Email', APPLICANT_EMAIL);
  await fillField('Licence number', 'EG-2');
  await pressControl('Add photo');
  await pressControl('Choose from photos');
  await screen.findByRole('button', { name: 'Replace photo' });
}

/** Applies in the app, and returns what an admin needs to review the application. */
export async function submitApplicationForm() {
  await fillApplicationForm();
  await pressControl('Submit application');
  await screen.findByRole('heading', { name: 'Your application' });
  const adminOptions = await server.createAdminRequestOptions();
  const { items } = await listApplications({}, adminOptions);
  return { applicationId: items[0]!.id, adminOptions };
}

export async function receiveMailedCode() {
  await server.runJob('deliver_mail');
  const messages = await server.listMail();
  return messages.at(-1)!.text.match(/\d{8}/)![0];
}

export async function submitCodeForm(code: string) {
  await fillField('8-digit code', code);
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Save and sign in');
}
