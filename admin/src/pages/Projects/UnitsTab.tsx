import {
  type AdminProjectDetail,
  type AdminUnitSummary,
  listAllUnits,
  type ListAllUnitsParams,
} from '@moftah/api-client';
import { Sheet } from 'lucide-react';
import type { ReactElement } from 'react';

import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/tables/DataTable';
import { SearchFilter, SelectFilter } from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate } from '../../lib/dates';
import {
  getUnitStatusLabel,
  UNIT_STATUS_LABELS,
  UNIT_TYPE_LABELS,
  UNLISTED_LABEL,
} from '../../lib/labels';
import { formatEgp, formatNumber } from '../../lib/numbers';

const LISTING_LABELS = { true: { text: 'Listed' }, false: UNLISTED_LABEL };

const COLUMNS: Column<AdminUnitSummary>[] = [
  { header: 'Unit', renderCell: ({ code }) => <RecordCell isPrimary title={code} /> },
  {
    header: 'Type',
    renderCell: ({ type, typeLabel }) => typeLabel ?? (type && UNIT_TYPE_LABELS[type].text),
  },
  { header: 'Bedrooms', renderCell: ({ bedroomCount }) => bedroomCount },
  {
    header: 'Floor',
    renderCell: ({ floor, floorLabel }) => (floor === 0 ? 'Ground' : (floorLabel ?? floor)),
  },
  { header: 'Area', kind: 'number', renderCell: ({ areaM2 }) => `${formatNumber(areaM2)} m²` },
  { header: 'Price', kind: 'number', renderCell: ({ priceEgp }) => formatEgp(priceEgp) },
  {
    header: 'Delivery',
    renderCell: ({ isReadyToMove, deliveryLabel, deliveryDate }) =>
      isReadyToMove
        ? 'Ready to move'
        : (deliveryLabel ?? (deliveryDate && formatDate(deliveryDate))),
  },
  {
    header: 'Status',
    renderCell: (unit) => (
      <RecordCell
        title={<StatusBadge {...getUnitStatusLabel(unit)} />}
        caption={unit.holdStatus && 'Held by a deal'}
      />
    ),
  },
];

export function UnitsTab({ project }: { project: AdminProjectDetail }): ReactElement {
  const list = usePagedList({
    queryKey: ['projects', project.id, 'units'],
    fetchPage: (params: ListAllUnitsParams) => listAllUnits({ ...params, projectId: project.id }),
  });
  return (
    <ListPanel
      label="Units"
      list={list}
      columns={COLUMNS}
      emptyState={{
        icon: Sheet,
        title: 'No units yet',
        description: "Units come from the developer's sheets. Add one under Sheets.",
      }}
    >
      <SearchFilter list={list} placeholder="Unit code" />
      <SelectFilter list={list} name="status" label="Status" labels={UNIT_STATUS_LABELS} />
      <SelectFilter list={list} name="isListed" label="Listing" labels={LISTING_LABELS} />
    </ListPanel>
  );
}
