import { Button, Group, Select, Stack, Text } from '@mantine/core';
import type { SheetColumn, SheetLayout } from '@moftah/api-client';
import { type ReactElement, useState } from 'react';

import { Panel } from '../../../components/Panel';
import { FIELD_NAMES } from '../runs';
import { useMappingUpdate } from '../useMappingUpdate';
import classes from './ColumnsPanel.module.css';
import type { SheetImport } from './useImport';

const RARE_FIELDS = ['ready', 'currency'];

function hasProblem({ columns }: SheetLayout): boolean {
  return columns.some(({ problem }) => problem);
}

export function ColumnsPanel({ run, source }: SheetImport): ReactElement | null {
  const { layouts, skippedTabs } = run.report;
  const saveChoices = useMappingUpdate(source.id);
  const [tabName, setTabName] = useState<string | null>(null);
  const layout =
    layouts.find(({ sheetName }) => sheetName === tabName) ??
    layouts.find(hasProblem) ??
    layouts[0];
  if (!layout) return null;

  const { sheetName, headerRowNumber } = layout;
  return (
    <Panel
      title="Columns"
      description={`Header found on row ${headerRowNumber}${sheetName ? ` of “${sheetName}”` : ''}`}
    >
      <Stack gap={10}>
        {layouts.length > 1 && (
          <Group gap="xs" mb={4}>
            <Select
              aria-label="Tab"
              variant="filled"
              flex={1}
              data={layouts.map((item) => ({
                value: item.sheetName,
                label: `Tab: ${item.sheetName}${hasProblem(item) ? ' (needs a choice)' : ''}`,
              }))}
              value={sheetName}
              onChange={setTabName}
            />
            <Button
              variant="default"
              onClick={() =>
                saveChoices({ ignoredTabs: [...source.mapping.ignoredTabs, sheetName] })
              }
            >
              Ignore tab
            </Button>
          </Group>
        )}
        {layout.columns
          .filter(
            ({ field, candidates, header }) =>
              header || candidates.length > 0 || !RARE_FIELDS.includes(field),
          )
          .map((column) => (
            <ColumnSelect
              key={column.field}
              column={column}
              headers={layout.headers}
              onChange={(header) => saveChoices({ columns: { [column.field]: header } })}
            />
          ))}
        {skippedTabs.length > 0 && (
          <Text size="xs" c="dimmed">
            Tabs not read: {skippedTabs.join(', ')}
          </Text>
        )}
      </Stack>
    </Panel>
  );
}

interface ColumnSelectProps {
  column: SheetColumn;
  headers: string[];
  onChange: (header: string | null) => void;
}

function ColumnSelect({ column, headers, onChange }: ColumnSelectProps): ReactElement {
  const { field, candidates, isRequired } = column;
  const priceNote =
    field === 'price' &&
    candidates.length > 1 &&
    `${candidates.length} columns look like a price. Your choice is saved for this sheet.`;
  const otherHeaders = [...new Set(headers)].filter(
    (header) => header && !candidates.includes(header),
  );
  return (
    <Select
      label={FIELD_NAMES[field]}
      description={column.problem ?? priceNote}
      placeholder={isRequired || column.problem ? 'Choose a column' : 'Not read'}
      classNames={{ root: classes.field, label: classes.label, description: classes.description }}
      data={[
        { group: 'Suggested', items: candidates },
        { group: 'Other columns', items: otherHeaders },
        ...(isRequired ? [] : [{ value: '', label: 'Do not read this field' }]),
      ]}
      value={column.header}
      onChange={(header) => onChange(header || null)}
    />
  );
}
