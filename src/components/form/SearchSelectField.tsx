import {useState} from 'react';
import {FlatList} from 'react-native';
import {normalizeText} from '#domain/search';
import {EmptyState} from '../EmptyState';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';
import {Sheet} from '../Sheet';
import {PressableField} from './PressableField';
import {getOptionLabel, type SelectFieldProps} from './SelectField';

/** A choice among too many options for a picker, such as time zones. The current one is listed first. */
export function SearchSelectField({options, value, onChange, ...fieldProps}: SelectFieldProps) {
  const [query, setQuery] = useState<string | null>(null);

  function listMatches(text: string) {
    const matches = options.filter(option => normalizeText(option.label).includes(normalizeText(text)));
    return [...matches.filter(option => option.value === value), ...matches.filter(option => option.value !== value)];
  }

  function selectValue(selectedValue: string) {
    onChange(selectedValue);
    setQuery(null);
  }

  return (
    <>
      <PressableField {...fieldProps} valueText={getOptionLabel(options, value)} onPress={() => setQuery('')} />
      {query !== null && (
        <Sheet hasList title={fieldProps.label} onClose={() => setQuery(null)}>
          <SearchField autoFocus placeholder="Search" value={query} onChangeText={setQuery} />
          <FlatList
            data={listMatches(query)}
            keyExtractor={option => option.value}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<EmptyState icon="magnify" tone="neutral" title="No matches" />}
            renderItem={({item}) => (
              <ListRow
                isFlush
                title={item.label}
                titleVariant="body"
                trailing={item.value === value && <Icon name="check" color="primaryText" />}
                onPress={() => selectValue(item.value)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
