import { getProfile } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { receiveMailedCode, submitCodeForm } from '@test/accessSteps';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';
import { PASSWORD } from '@test/TestServer';

const EMAIL = 'member@example.com';

async function openSignInScreen() {
  await server.callFactory('members/create_member', { email: EMAIL, fullName: 'Nour Salem' });
  const rendered = await renderApp();
  await pressControl('Sign in');
  await fillField('Email', EMAIL);
  return rendered;
}

test('incorrect details offer Apply and the network team', async () => {
  await openSignInScreen();

  await fillField('Password', 'wrong-password');
  await pressControl('Sign in');

  expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply to join' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Contact the network team' })).toBeOnTheScreen();
});

test('a mailed reset code sets a new password and opens Home', async () => {
  await openSignInScreen();
  await pressControl('Forgot password?');
  await pressControl('Send code');
  await screen.findByText('Check your email');

  await submitCodeForm(await receiveMailedCode());

  expect(await screen.findByRole('heading', { name: /Nour/ })).toBeOnTheScreen();
});

test('a wrong code is reported at its field', async () => {
  await openSignInScreen();
  await pressControl('I have an invitation code');

  await submitCodeForm('00000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This code is wrong/);
});

test('a member whose invitation is lost signs in with a new code', async () => {
  await openSignInScreen();
  await pressControl('I have an invitation code');
  await pressControl('Send a new code');
  await screen.findByText('Check your email for a new code');

  await submitCodeForm(await receiveMailedCode());

  expect(await screen.findByRole('heading', { name: /Nour/ })).toBeOnTheScreen();
});

test('the language chosen on Welcome reaches the server at sign-in', async () => {
  const { member, requestOptions } = await server.createMemberSession();
  await renderApp();

  await pressControl('العربية');
  await pressControl('تسجيل الدخول');
  await fillField('البريد الإلكتروني', member.email);
  await fillField('كلمة المرور', PASSWORD);
  await pressControl('تسجيل الدخول');
  await screen.findAllByLabelText('الوحدات');

  expect((await getProfile(requestOptions)).language).toBe('ar');
});
