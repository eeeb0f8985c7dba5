import { scenario } from '../scenario';

scenario('welcome and sign in', async ({ app }) => {
  await app.openApp();
  await app.captureScreen('access-welcome');
  await app.pressControl(app.t('signIn.title'));
  await app.captureScreen('access-sign-in');
});
