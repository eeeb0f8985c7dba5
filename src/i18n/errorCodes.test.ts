import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';

const SERVER_SOURCE_DIRECTORY = 'server/src/moftah';
const ERROR_CODE_PATTERN = /(?<=\bcode ?= ?"|PydanticCustomError\(\s*")[a-z_]+/g;

/** The domains and codes whose errors only admin routes return. */
const ADMIN_ONLY_DOMAINS = ['catalog', 'sheets'];
const ADMIN_ONLY_CODES = [
  'access_unchanged',
  'application_already_reviewed',
  'cannot_deactivate_self',
  'capacity_below_booked',
  'cil_already_decided',
  'deletion_not_requested',
  'email_in_use',
  'invalid_assignee',
  'invitation_not_pending',
  'last_active_admin',
  'lead_has_active_records',
  'lead_not_from_network',
  'lead_owner_changed',
  'member_deleted',
  'nonexistent_local_time',
  'payment_date_in_future',
  'payout_amount_changed',
  'slot_exists',
  'slot_in_past',
  'visit_not_started',
];

function listServerErrorCodes() {
  const codes = readdirSync(SERVER_SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.py'))
    .filter((filePath) => !ADMIN_ONLY_DOMAINS.some((domain) => filePath.startsWith(domain)))
    .map((filePath) => readFileSync(path.join(SERVER_SOURCE_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => source.match(ERROR_CODE_PATTERN) ?? []);
  return [...new Set(codes)].sort();
}

test('only the error codes of admin routes lack a translation', () => {
  const untranslatedCodes = listServerErrorCodes().filter((code) => !(code in en.errors));

  expect(untranslatedCodes).toEqual(ADMIN_ONLY_CODES);
});
