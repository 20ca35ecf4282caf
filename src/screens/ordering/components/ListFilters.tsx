import {useState} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {SearchField} from '../../../components/SearchField';
import {Text} from '../../../components/Text';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';

export interface SelectionProps {
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** Holds a list's search text and status. An undefined `status` is the list's default view. */
export function useListFilters<Status extends string>() {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<Status>();
  const q = useDebouncedValue(searchText.trim());
  return {searchText, setSearchText, q, status, setStatus, isFiltered: q !== '' || status !== undefined};
}

interface ListFiltersProps<Status extends string> {
  filters: ReturnType<typeof useListFilters<Status>>;
  placeholder: string;
  /** Names the default view. */
  defaultLabel?: string;
  statusOptions?: {value: Status; label: string}[];
}

export function ListFilters<Status extends string>({
  filters,
  placeholder,
  defaultLabel = 'All',
  statusOptions,
}: ListFiltersProps<Status>) {
  return (
    <View>
      <SearchField placeholder={placeholder} value={filters.searchText} onChangeText={filters.setSearchText} />
      {statusOptions && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {[{value: undefined, label: defaultLabel}, ...statusOptions].map(({value, label}) => (
            <Pressable
              key={label}
              role="button"
              aria-selected={value === filters.status}
              onPress={() => filters.setStatus(value)}
              className={`min-h-12 justify-center border-b-2 px-3.5 pt-1 active:opacity-70 ${value === filters.status ? 'border-focus' : 'border-transparent'}`}>
              <Text variant="bodyMedium" color={value === filters.status ? 'primaryText' : 'textSecondary'}>
                {label}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

export function NoMatchesState() {
  return <EmptyState icon="magnify" tone="neutral" title="No matches" message="Try another search or filter." />;
}
