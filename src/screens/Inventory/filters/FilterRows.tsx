import { UnitStatus } from '@moftah/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { QueryView } from '@/components/QueryView';
import { formatArea } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { formatRange, formatStatusFilter } from '@/lib/unitFilterLabels';
import { type FilterControlProps, getAreaRange } from '@/lib/unitFilterValues';
import { useUnitFilterOptions } from '@/queries/units';

import { CheckboxList } from './CheckboxList';
import { FilterRow } from './FilterRow';
import { RangeField } from './RangeField';

const AREA_STEPS_M2 = [40, 60, 80, 100, 120, 140, 160, 180, 200, 250, 300, 400, 500];
const STATUS_OPTIONS = [...Object.values(UnitStatus), 'any'] as const;

export function FilterRows(controlProps: FilterControlProps): ReactNode {
  return (
    <RowGroup>
      <CityRow {...controlProps} />
      <DeveloperRow {...controlProps} />
      <SizeRow {...controlProps} />
      <StatusRow {...controlProps} />
    </RowGroup>
  );
}

function CityRow({ filters: { city: cities = [] }, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = useUnitFilterOptions();
  return (
    <FilterRow
      title={t('filters.city')}
      value={cities.length > 0 ? joinParts(cities) : t('filters.anyCity')}
      onClear={() => onChange({ city: [] })}
    >
      <QueryView query={optionsQuery}>
        {(options) => (
          <CheckboxList
            options={options.cities.map((city) => ({ id: city, name: city }))}
            selectedIds={cities}
            onChange={(city) => onChange({ city })}
          />
        )}
      </QueryView>
    </FilterRow>
  );
}

function DeveloperRow({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = useUnitFilterOptions();
  const developers = optionsQuery.data?.developers ?? [];
  const selectedIds = filters.developer ?? [];
  const selectedNames = developers.map(({ id, name }) => selectedIds.includes(id) && name);
  const allLabel =
    developers.length > 1
      ? t('filters.allDevelopers', { total: developers.length })
      : t('common.all');

  return (
    <FilterRow
      title={t('filters.developer')}
      value={selectedIds.length > 0 ? joinParts(selectedNames) : allLabel}
      onClear={() => onChange({ developer: [] })}
    >
      <QueryView query={optionsQuery}>
        {(options) => (
          <CheckboxList
            options={options.developers}
            selectedIds={selectedIds}
            onChange={(developer) => onChange({ developer })}
          />
        )}
      </QueryView>
    </FilterRow>
  );
}

function SizeRow({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const range = getAreaRange(filters);
  return (
    <FilterRow
      title={t('filters.size')}
      value={formatRange(range, formatArea) ?? t('filters.any')}
      onClear={() => onChange({ areaMin: null, areaMax: null })}
    >
      <RangeField
        minLabel={t('filters.sizeMin')}
        maxLabel={t('filters.sizeMax')}
        steps={AREA_STEPS_M2}
        range={range}
        onChange={({ min, max }) => onChange({ areaMin: min, areaMax: max })}
      />
    </FilterRow>
  );
}

function StatusRow({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('filters.status')}
        value={formatStatusFilter(filters.status)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('filters.status')}
          options={STATUS_OPTIONS.map((value) => ({ value, label: formatStatusFilter(value) }))}
          value={filters.status ?? 'available'}
          onSelect={(status) => onChange({ status })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
