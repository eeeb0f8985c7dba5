import type { PageProjectSummary, ProjectDetail, UnitDetail, UnitPage } from '@moftah/api-client';

import type { PreviewDriver } from '../PreviewDriver';
import { LONG_PROJECT_NAME, scenario } from '../scenario';

const UNIT_PATH = /^\/units\/[^/]+$/;
const PROJECT_PATH = /^\/projects\/[^/]+$/;
const LONG_UNIT_FIELDS = {
  projectName: LONG_PROJECT_NAME,
  code: 'PH2-CL14-BLD-22-PENTHOUSE-1407',
  priceEgp: 245_750_000,
  estimatedPayoutEgp: 12_287_500,
  areaM2: 1_245.5,
  floor: null,
  floorLabel: 'G+2',
  deliveryLabel: '4 Years',
  isReadyToMove: false,
  thumbnailUrl: null,
};

async function openInventory(app: PreviewDriver): Promise<void> {
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Inventory'), 'tab');
}

async function searchUnits(app: PreviewDriver, searchText: string): Promise<void> {
  await app.fillField(app.t('inventory.searchPlaceholder'), searchText);
}

/** Drags the slider's upper thumb, which lies below the fields at the edge of the sheet. */
async function dragMaximumThumb({ page }: PreviewDriver, fieldLabel: string): Promise<void> {
  const field = await page.getByLabel(fieldLabel).boundingBox();
  const x = page.viewportSize()!.width - 28;
  const y = field!.y + field!.height + 21;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 100, y, { steps: 5 });
  await page.mouse.up();
}

scenario('units and filters', async ({ app }) => {
  await openInventory(app);
  await app.captureScreen('inventory-units');
  await app.pressControl(
    new RegExp(app.t('inventory.developerCount', { count: 28 }).replace('28', '\\d+')),
  );
  await app.captureScreen('inventory-developers');
  await app.page.keyboard.press('Escape');
  await app.pressControl(app.t('inventory.sort.price_asc'));
  await app.captureScreen('inventory-sort');
  await app.pressControl(app.t('inventory.sort.price_desc'), 'radio');

  await app.pressControl(app.t('filters.title'));
  await app.fillField(app.t('filters.priceMax'), '8000000');
  await app.pressControl(String(new Date().getFullYear()));
  await app.captureScreen('inventory-filters');
  await app.pressControl(new RegExp(app.t('filters.city')));
  await app.pressControl('New Cairo', 'checkbox');
  await app.captureScreen('inventory-filters-city');
  await app.pressControl(app.t('common.done'));
  await app.pressControl(new RegExp(`^${app.t('filters.developer')}`));
  await app.captureScreen('inventory-filters-developer');
  await app.pressControl(app.t('common.done'));
  await app.page.getByText(app.t('filters.size')).click();
  await app.fillField(app.t('filters.sizeMin'), '60');
  await dragMaximumThumb(app, app.t('filters.sizeMax'));
  await app.captureScreen('inventory-filters-size');
  await app.pressControl(app.t('common.done'));
  await app.page.getByRole('dialog').getByRole('button').last().click();
  await app.captureScreen('inventory-filtered');
  await searchUnits(app, 'no such unit');
  await app.captureScreen('inventory-no-results');
});

scenario('unit and project', async ({ app }) => {
  await openInventory(app);
  await searchUnits(app, 'lotus b-204');
  await app.pressControl(/Lotus Park.*B-204/);
  await app.captureScreen('unit-detail');
  await app.pressControl(app.t('gallery.photo', { number: 2, total: 3 }));
  await app.captureScreen('unit-photo-viewer');
  await app.pressControl(app.t('common.close'));
  await app.setOffline(true);
  await app.captureScreen('unit-detail-offline');
  await app.setOffline(false);
  await app.scrollDown();
  await app.captureScreen('unit-detail-end');
  await app.pressControl(new RegExp(app.t('unitDetail.viewProject')));
  await app.captureScreen('project-detail');
  await app.scrollDown();
  await app.captureScreen('project-detail-end');
  await app.pressControl(app.t('projectDetail.viewUnits'));
  await app.captureScreen('inventory-project-units');
  await app.pressControl(app.t('inventory.catalog'), 'tab');
  await app.captureScreen('catalog');
  await app.pressControl(app.t('catalog.hotLaunches'));
  await app.captureScreen('catalog-hot-launches');
});

scenario('long text and missing values', async ({ app }) => {
  await app.editResponses<UnitPage>('/units', (page) => ({
    ...page,
    items: page.items.map((unit) => ({ ...unit, ...LONG_UNIT_FIELDS })),
  }));
  await app.editResponses<UnitDetail>(UNIT_PATH, (unit) => ({
    ...unit,
    ...LONG_UNIT_FIELDS,
    photos: [],
    status: 'reserved',
    priceHistory: [
      { previousPriceEgp: 230_000_000, priceEgp: 245_750_000, changedAt: '2027-01-03T09:00:00Z' },
    ],
  }));
  await app.editResponses<PageProjectSummary>('/projects', (page) => ({
    ...page,
    items: page.items.map((project) => ({
      ...project,
      name: LONG_PROJECT_NAME,
      thumbnailUrl: null,
    })),
  }));
  await app.editResponses<ProjectDetail>(PROJECT_PATH, (project) => ({
    ...project,
    name: LONG_PROJECT_NAME,
    isHotLaunch: true,
    startingPriceEgp: null,
    availableUnitCount: 0,
    paymentPlans: [],
  }));
  await openInventory(app);
  await searchUnits(app, 'azure bay');
  await app.captureScreen('inventory-long-text');
  await app.pressControl(new RegExp(LONG_PROJECT_NAME));
  await app.captureScreen('unit-detail-long-text');
  await app.scrollDown(620);
  await app.captureScreen('unit-detail-plans');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('inventory.catalog'), 'tab');
  await app.captureScreen('catalog-long-text');
  await app.pressControl(new RegExp(LONG_PROJECT_NAME));
  await app.captureScreen('project-detail-without-units');
});

scenario('empty, error, offline and loading states', async ({ app }) => {
  await app.editResponses<UnitPage>('/units', (page) => ({
    ...page,
    items: [],
    totalCount: 0,
    nextCursor: null,
  }));
  await openInventory(app);
  await app.captureScreen('inventory-empty');
  await app.failRequests('/units');
  await searchUnits(app, 'lotus');
  await app.page.getByText(app.t('common.loadFailedTitle')).waitFor();
  await app.captureScreen('inventory-error');
  await app.setOffline(true);
  await searchUnits(app, 'azure');
  await app.captureScreen('inventory-offline');
  await app.stallRequests('/units');
  await app.setOffline(false);
  await app.captureScreen('inventory-loading');
  await app.pressControl(app.t('inventory.catalog'), 'tab');
  await app.stallRequests(PROJECT_PATH);
  await app.pressControl(/Azure Bay/);
  await app.captureScreen('project-detail-loading');
  await app.pressControl(app.t('common.back'));
  await app.editResponses<PageProjectSummary>('/projects', () => ({ items: [], nextCursor: null }));
  await app.pressControl(app.t('common.clearSearch'));
  await app.captureScreen('catalog-empty');
});
