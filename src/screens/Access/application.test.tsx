import { approveApplication, rejectApplication } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import {
  APPLICANT_EMAIL,
  fillApplicationForm,
  receiveMailedCode,
  submitApplicationForm,
  submitCodeForm,
} from '@test/accessSteps';
import { fillField, pressControl, renderApp, restartApp } from '@test/renderApp';
import { server } from '@test/server';

test('an applicant goes from Apply to Home with the mailed invitation code', async () => {
  const { services } = await renderApp();
  const { applicationId, adminOptions } = await submitApplicationForm();
  await approveApplication(applicationId, adminOptions);

  await restartApp(services);
  await pressControl('Set your password');
  await submitCodeForm(await receiveMailedCode());

  expect(await screen.findByRole('heading', { name: /Yasmin/ })).toBeOnTheScreen();
});

test('a rejected application shows the reason after a restart', async () => {
  const { services } = await renderApp();
  const { applicationId, adminOptions } = await submitApplicationForm();
  await rejectApplication(applicationId, { reason: 'The licence has expired.' }, adminOptions);

  await restartApp(services);

  expect(await screen.findByText('The licence has expired.')).toBeOnTheScreen();
});

test('applying again starts with the name of the rejected application', async () => {
  const { services } = await renderApp();
  const { applicationId, adminOptions } = await submitApplicationForm();
  await rejectApplication(applicationId, { reason: 'The licence has expired.' }, adminOptions);
  await restartApp(services);

  await pressControl('Apply again');

  expect(await screen.findByDisplayValue('Yasmin Khaled')).toBeOnTheScreen();
});

test('the status survives an offline restart', async () => {
  const { services } = await renderApp();
  await submitApplicationForm();

  services.connectivity.setOnline(false);
  await restartApp(services);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a failed upload is retried without filling in the form again', async () => {
  const { services } = await renderApp();
  await fillApplicationForm();
  services.connectivity.setOnline(false);
  await pressControl('Submit application');
  await screen.findByRole('button', { name: 'Try again' });

  services.connectivity.setOnline(true);
  await pressControl('Try again');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('an empty form marks every required field', async () => {
  await renderApp();
  await pressControl('Apply to join');

  await pressControl('Submit application');

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(4);
  expect(screen.getByText('Add a photo of your ID or licence.')).toBeOnTheScreen();
});

test('a foreign mobile number is refused at its field', async () => {
  await renderApp();
  await fillApplicationForm();

  await fillField('Mobile', '+971501234567');
  await pressControl('Submit application');

  expect(await screen.findByText('Enter an Egyptian mobile number.')).toBeOnTheScreen();
});

test('a second application with the same email explains the conflict', async () => {
  await server.callFactory('applications/create_application', { email: APPLICANT_EMAIL });
  await renderApp();

  await fillApplicationForm();
  await pressControl('Submit application');

  expect(await screen.findByText(/already under review/)).toBeOnTheScreen();
});

test('leaving a filled form asks for confirmation', async () => {
  await renderApp();
  await fillApplicationForm();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Take a photo', 'Camera access is off'],
  ['Choose from photos', 'Photo access is off'],
])('a denied permission for "%s" is explained and opens Settings', async (action, explanation) => {
  const { services } = await renderApp();
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressControl('Apply to join');
  await pressControl('Add photo');

  await pressControl(action);
  await pressControl('Open Settings');

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});
