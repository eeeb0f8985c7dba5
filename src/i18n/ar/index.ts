import access from './access.json';
import cils from './cils.json';
import common from './common.json';
import deals from './deals.json';
import errors from './errors.json';
import home from './home.json';
import inventory from './inventory.json';
import leads from './leads.json';
import matching from './matching.json';
import network from './network.json';
import notifications from './notifications.json';
import profile from './profile.json';
import quotes from './quotes.json';
import visits from './visits.json';

export const ar = {
  ...access,
  ...cils,
  ...common,
  ...deals,
  ...home,
  ...inventory,
  ...leads,
  ...matching,
  ...network,
  ...notifications,
  ...profile,
  ...quotes,
  ...visits,
  errors,
};
