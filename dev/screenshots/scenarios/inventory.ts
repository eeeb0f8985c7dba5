import { scenario } from '../scenario';

scenario('inventory', async ({ app }) => {
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Inventory'), 'tab');
  await app.captureScreen('inventory-units');
  await app.pressControl(app.t('filters.title'));
  await app.captureScreen('inventory-filters');
});
