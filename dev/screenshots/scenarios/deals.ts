import { scenario } from '../scenario';

scenario('start deal', async ({ app }) => {
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Inventory'), 'tab');
  await app.fillField(app.t('inventory.searchPlaceholder'), 'B-204');
  await app.pressControl(/B-204/);
  await app.captureScreen('deals-unit');
  await app.pressControl(app.t('unitDetail.startDeal'));
  await app.pressControl(app.t('leadPicker.newLead'));
  await app.fillField(app.t('leadPicker.name'), 'Mona Adel');
  await app.fillField(app.t('leadPicker.phone'), '01000000001');
  await app.captureScreen('deals-new-lead');
  await app.pressControl(app.t('common.save'));
  await app.captureScreen('deals-review');
  await app.pressControl(app.t('startDeal.title'));
  await app.captureScreen('deals-detail');
});
