import { Loader, Select, type SelectProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../lib/errors';
import type { Option } from '../../lib/labels';
import { RecordCell } from '../tables/RecordCell';

export const SEARCH_DEBOUNCE_MS = 250;

export interface OptionSource {
  queryKey: unknown[];
  searchOptions: (searchQuery: string) => Promise<Option[]>;
  /** Names a value that was not chosen here, such as one read from the URL. */
  getLabel?: (value: string) => Promise<string>;
}

interface RemoteSelectProps extends Omit<SelectProps, 'data' | 'onChange'> {
  source: OptionSource;
  onChange: (value: string | null) => void;
}

/** A select whose options the server searches. */
export function RemoteSelect({
  source,
  value,
  onChange,
  ...selectProps
}: RemoteSelectProps): ReactElement {
  const { queryKey, searchOptions, getLabel } = source;
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [chosenOption, setChosenOption] = useState<Option | null>(null);
  const chosenLabel = chosenOption?.value === value ? chosenOption?.label : undefined;

  const labelQuery = useQuery({
    queryKey: [...queryKey, 'label', value],
    queryFn: value && !chosenLabel && getLabel ? () => getLabel(value) : skipToken,
  });
  const label = chosenLabel ?? labelQuery.data;

  const [searchQuery] = useDebouncedValue(
    searchText === label ? '' : searchText,
    SEARCH_DEBOUNCE_MS,
  );
  const {
    data: options = [],
    error,
    isFetching,
  } = useQuery({
    queryKey: [...queryKey, 'options', searchQuery],
    queryFn: () => searchOptions(searchQuery),
    placeholderData: keepPreviousData,
    enabled: isOpen,
  });
  const findOption = (id: string): Option | undefined =>
    options.find((option) => option.value === id);

  return (
    <Select
      placeholder="Search"
      {...selectProps}
      searchable
      openOnFocus={false}
      value={value ?? null}
      data={value && label && !findOption(value) ? [...options, { value, label }] : options}
      filter={(input) => input.options}
      renderOption={({ option }) => (
        <RecordCell title={option.label} caption={findOption(option.value)?.description} />
      )}
      nothingFoundMessage={
        isFetching ? <Loader size="xs" /> : error ? getErrorMessage(error) : 'No results'
      }
      onSearchChange={setSearchText}
      onDropdownOpen={() => setIsOpen(true)}
      onDropdownClose={() => setIsOpen(false)}
      onChange={(nextValue, option) => {
        setChosenOption(option);
        onChange(nextValue);
      }}
    />
  );
}
