import { SimpleGrid, Stack } from '@mantine/core';
import type { SheetUnknownValue } from '@moftah/api-client';
import type { ReactElement } from 'react';

import { Panel } from '../../../components/Panel';
import { SplitLayout } from '../../../components/SplitLayout';
import { StatCard } from '../../../components/StatCard';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { ProjectChoice, ValueChoice } from '../choices';
import { RUN_COUNTS } from '../runs';
import { SavedChoicesPanel } from '../SavedChoicesPanel';
import { ChangesPanel } from './ChangesPanel';
import { ColumnsPanel } from './ColumnsPanel';
import { RowErrorsPanel } from './RowErrorsPanel';
import type { SheetImport } from './useImport';

export function ImportReport({ run, source }: SheetImport): ReactElement | null {
  if (run.status === 'failed' && run.report.layouts.length === 0) return null;
  const findings = (
    <>
      <UnknownValuePanels run={run} source={source} />
      <ChangesPanel key={run.id} run={run} />
      {run.rowErrorCount > 0 && <RowErrorsPanel run={run} />}
      <SavedChoicesPanel source={source} />
    </>
  );
  return (
    <Stack>
      <SimpleGrid cols={{ base: 2, sm: 3, lg: 6 }} spacing="sm">
        {RUN_COUNTS.map(({ field, label }) => (
          <StatCard
            key={field}
            label={label}
            value={formatNumber(run[field])}
            tone={field === 'newCount' && run.newCount > 0 ? 'green' : undefined}
          />
        ))}
      </SimpleGrid>
      {run.report.layouts.length > 0 ? (
        <SplitLayout
          startSpan={4.6}
          start={<ColumnsPanel run={run} source={source} />}
          end={findings}
        />
      ) : (
        findings
      )}
    </Stack>
  );
}

function UnknownValuePanels({ run, source }: SheetImport): ReactElement {
  const { unknownProjects, unknownStatuses, unknownTypes } = run.report;
  const describeRows = ({ rowCount }: SheetUnknownValue, outcome: string): string =>
    `${formatCount(rowCount, 'row')}, ${outcome}`;
  return (
    <>
      {unknownProjects.length > 0 && (
        <Panel
          title="Unknown projects"
          description="Match each name to a project, create it, or skip its units."
        >
          <Stack gap="sm">
            {unknownProjects.map((item) => (
              <ProjectChoice
                key={item.value}
                source={source}
                sheetValue={item.value}
                caption={describeRows(item, 'not imported yet')}
              />
            ))}
          </Stack>
        </Panel>
      )}
      {unknownStatuses.length + unknownTypes.length > 0 && (
        <Panel title="Unknown values" description="Say once what each word means.">
          <Stack gap="sm">
            {unknownStatuses.map((item) => (
              <ValueChoice
                key={item.value}
                kind="statuses"
                source={source}
                sheetValue={item.value}
                caption={describeRows(item, 'hidden until the status is known')}
              />
            ))}
            {unknownTypes.map((item) => (
              <ValueChoice
                key={item.value}
                kind="types"
                source={source}
                sheetValue={item.value}
                caption={describeRows(item, 'not found by the type filter')}
              />
            ))}
          </Stack>
        </Panel>
      )}
    </>
  );
}
