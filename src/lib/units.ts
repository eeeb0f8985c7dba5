/** Display text of a unit. An unknown value is null, or the sheet's own label where it has one. */
import type { DeveloperSummary, UnitSummary } from '@moftah/api-client';

import { i18n } from '@/i18n';

import { formatMonth, formatTimeAgo } from './dates';
import { formatArea, formatNumber } from './numbers';
import { isolateDirection, isolateLeftToRight, joinParts } from './text';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;
const MAX_EXACT_COUNT = 10_000;

type UnitFloor = Pick<UnitSummary, 'floor' | 'floorLabel'>;
type UnitDelivery = Pick<UnitSummary, 'deliveryDate' | 'deliveryLabel' | 'isReadyToMove'>;

export function formatUnitType(
  unit: Pick<UnitSummary, 'type' | 'typeLabel'>,
  language = i18n.language,
): string | null {
  const isLabelRedundant = !unit.typeLabel || unit.typeLabel.toLowerCase() === unit.type;
  return unit.type && isLabelRedundant
    ? i18n.t(`unit.type.${unit.type}`, { lng: language })
    : unit.typeLabel;
}

export function formatFloor(
  { floor, floorLabel }: UnitFloor,
  language = i18n.language,
): string | null {
  if (floor === null) return floorLabel;
  return floor === 0 ? i18n.t('unit.groundFloor', { lng: language }) : String(floor);
}

export function formatDelivery(unit: UnitDelivery, language = i18n.language): string | null {
  if (unit.isReadyToMove) return i18n.t('unit.readyToMove', { lng: language });
  return unit.deliveryLabel ?? (unit.deliveryDate && formatMonth(unit.deliveryDate, language));
}

/** Formats as "3 beds · 145 m² · Floor 2". */
export function formatUnitLayout(
  unit: UnitFloor & Pick<UnitSummary, 'bedroomCount' | 'areaM2' | 'type' | 'typeLabel'>,
): string {
  return joinParts([
    unit.bedroomCount === null
      ? formatUnitType(unit)
      : i18n.t('unit.bedrooms', { count: unit.bedroomCount }),
    formatArea(unit.areaM2),
    unit.floor ? i18n.t('unit.floorNumber', { floor: unit.floor }) : formatFloor(unit),
  ]);
}

/** Formats as "Delivery Jun 2027" or "Ready to move". */
export function formatLabeledDelivery(unit: UnitDelivery): string | null {
  const delivery = formatDelivery(unit);
  return delivery && !unit.isReadyToMove
    ? i18n.t('unit.deliveryOn', { date: isolateDirection(delivery) })
    : delivery;
}

export function formatSyncTime({ lastSyncedAt }: DeveloperSummary): string | null {
  return lastSyncedAt && i18n.t('unit.synced', { time: formatTimeAgo(lastSyncedAt) });
}

export function isStale({ lastSyncedAt }: DeveloperSummary): boolean {
  return lastSyncedAt === null || Date.now() - Date.parse(lastSyncedAt) > STALE_AFTER_MS;
}

/** Formats a search's totalCount, which the server does not count past MAX_EXACT_COUNT. */
export function formatTotalCount(count: number): string {
  return count > MAX_EXACT_COUNT
    ? isolateLeftToRight(`${formatNumber(MAX_EXACT_COUNT)}+`)
    : formatNumber(count);
}

export function formatUnitCount(count: number): string {
  return i18n.t('inventory.unitCount', { count, formattedCount: formatTotalCount(count) });
}

/** Formats as "Lotus Park · B-204". */
export function formatUnitTitle(unit: Pick<UnitSummary, 'projectName' | 'code'>): string {
  return joinParts([unit.projectName, isolateLeftToRight(unit.code)]);
}
