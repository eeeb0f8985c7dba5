import { Checkbox, SegmentedControl, Select, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { type ReactElement, useState } from 'react';

import type { ListFilters } from '../../hooks/usePagedList';
import { type Labels, listOptions } from '../../lib/labels';
import { type OptionSource, RemoteSelect, SEARCH_DEBOUNCE_MS } from '../forms/RemoteSelect';

const MAX_SEARCH_LENGTH = 200;

interface FilterProps<Params> {
  list: ListFilters<Params>;
  name: keyof NoInfer<Params> & string;
  label: string;
}

interface SearchFilterProps {
  list: Pick<ListFilters<{ searchQuery: string }>, 'filters' | 'setFilter'>;
  placeholder: string;
}

export function SearchFilter({ list, placeholder }: SearchFilterProps): ReactElement {
  // The URL lags behind typing, so the input shows the typed text for as long as it has focus.
  const [typedText, setTypedText] = useState<string | null>(null);
  const applySearch = useDebouncedCallback(
    (text: string) => list.setFilter('searchQuery', text),
    SEARCH_DEBOUNCE_MS,
  );

  return (
    <TextInput
      type="search"
      aria-label="Search"
      placeholder={placeholder}
      leftSection={<Search size={16} />}
      w={270}
      maxLength={MAX_SEARCH_LENGTH}
      value={typedText ?? list.filters.searchQuery ?? ''}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        applySearch(currentTarget.value);
      }}
      onBlur={() => {
        applySearch.flush();
        setTypedText(null);
      }}
    />
  );
}

interface SegmentFilterProps<Params> extends FilterProps<Params> {
  labels: Labels<string>;
  /** Omits the All segment. */
  isRequired?: boolean;
}

export function SegmentFilter<Params>({
  list,
  name,
  label,
  labels,
  isRequired,
}: SegmentFilterProps<Params>): ReactElement {
  return (
    <SegmentedControl
      aria-label={label}
      withItemsBorders={false}
      data={listOptions(isRequired ? labels : { ...labels, '': { text: 'All' } })}
      value={list.filters[name] ?? ''}
      onChange={(value) => list.setFilter(name, value)}
    />
  );
}

export function ToggleFilter<Params>({ list, name, label }: FilterProps<Params>): ReactElement {
  return (
    <Checkbox
      label={label}
      radius="sm"
      mx="xs"
      checked={list.filters[name] === 'true'}
      onChange={({ currentTarget }) => list.setFilter(name, currentTarget.checked ? 'true' : '')}
    />
  );
}

export function SelectFilter<Params>({
  list,
  name,
  label,
  labels,
}: FilterProps<Params> & { labels: Labels<string> }): ReactElement {
  return <Select {...getSelectProps({ list, name, label })} w={170} data={listOptions(labels)} />;
}

export function RemoteFilter<Params>({
  list,
  name,
  label,
  source,
}: FilterProps<Params> & { source: OptionSource }): ReactElement {
  return <RemoteSelect {...getSelectProps({ list, name, label })} w={200} source={source} />;
}

interface FilterSelectProps {
  'aria-label': string;
  placeholder: string;
  clearable: boolean;
  allowDeselect: boolean;
  value: string | null;
  onChange: (value: string | null) => void;
}

function getSelectProps<Params>({ list, name, label }: FilterProps<Params>): FilterSelectProps {
  return {
    'aria-label': label,
    placeholder: label,
    clearable: true,
    allowDeselect: true,
    value: list.filters[name] ?? null,
    onChange: (value) => list.setFilter(name, value ?? ''),
  };
}
