import access from './access.json';
import common from './common.json';
import deals from './deals.json';
import inventory from './inventory.json';
import leads from './leads.json';

export const en = {
  ...common,
  ...access,
  ...inventory,
  ...leads,
  ...deals,
  errors: {
    ...common.errors,
    ...access.errors,
    ...inventory.errors,
    ...leads.errors,
    ...deals.errors,
  },
};
