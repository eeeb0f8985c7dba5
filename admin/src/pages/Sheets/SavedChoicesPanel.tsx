import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { SheetSourceDetail } from '@moftah/api-client';
import type { ReactElement } from 'react';

import { Panel } from '../../components/Panel';
import { ChoiceRow, ProjectChoice, ValueChoice } from './choices';
import { useMappingUpdate } from './useMappingUpdate';

export function SavedChoicesPanel({ source }: { source: SheetSourceDetail }): ReactElement | null {
  const [isExpanded, { toggle }] = useDisclosure();
  const saveChoices = useMappingUpdate(source.id);
  const { projects, statuses, types, ignoredTabs } = source.mapping;
  const rows = [
    ...Object.keys(projects).map((value) => (
      <ProjectChoice
        key={`project:${value}`}
        source={source}
        sheetValue={value}
        caption="Project"
      />
    )),
    ...Object.keys(statuses).map((value) => (
      <ValueChoice
        key={`status:${value}`}
        kind="statuses"
        source={source}
        sheetValue={value}
        caption="Status"
      />
    )),
    ...Object.keys(types).map((value) => (
      <ValueChoice
        key={`type:${value}`}
        kind="types"
        source={source}
        sheetValue={value}
        caption="Unit type"
      />
    )),
    ...ignoredTabs.map((tab) => (
      <ChoiceRow key={`tab:${tab}`} sheetValue={tab} caption="Ignored tab">
        <Button
          variant="default"
          onClick={() => saveChoices({ ignoredTabs: ignoredTabs.filter((name) => name !== tab) })}
        >
          Read this tab
        </Button>
      </ChoiceRow>
    )),
  ];
  if (rows.length === 0) return null;
  return (
    <Panel
      title="Saved choices"
      description="Every import of this sheet uses these. A change opens a new preview."
      actions={
        <Button variant="default" size="xs" aria-expanded={isExpanded} onClick={toggle}>
          {isExpanded ? 'Hide' : `Show ${rows.length}`}
        </Button>
      }
      isFlush
    >
      {isExpanded && (
        <Stack gap="sm" px="md" pb="md">
          {rows}
        </Stack>
      )}
    </Panel>
  );
}
