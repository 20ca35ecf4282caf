import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {CheckboxIcon} from '../../../components/CheckboxIcon';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {api} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import {formatCopies, formatCount, joinDetails} from '../../../utils/text';
import type {ReportProps} from '../reportTypes';

const useSlowStockPages = createPagedQuery(api.endpoints.listSlowStock, ['Reports', 'SupplierReturns']);

export function SlowStockReport({slowSince}: ReportProps) {
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const query = useSlowStockPages({since: slowSince});
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedRows = query.items?.filter(row => selectedIds.includes(row.id)) ?? [];

  function toggleRow(id: string) {
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter(selectedId => selectedId !== id) : [...selectedIds, id],
    );
  }

  function startSupplierReturn() {
    navigation.navigate('NewSupplierReturn', {
      lines: selectedRows.map(row => ({titleId: row.id, qty: row.availableQty})),
    });
    setSelectedIds([]);
  }

  return (
    <>
      <Text color="textSecondary">
        In stock, but neither sold nor delivered since then. Tick titles to send them back.
      </Text>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title="Everything is moving"
            message="Choose a later date to look more closely."
          />
        }
        renderRow={row => {
          const isSelected = selectedIds.includes(row.id);
          return (
            <ListRow
              title={row.title}
              titleVariant="bookTitle"
              subtitle={joinDetails(
                row.author,
                row.location,
                row.lastSoldAt ? `Last sold ${formatDate(row.lastSoldAt)}` : 'Never sold',
              )}
              leading={
                <>
                  <CheckboxIcon isChecked={isSelected} />
                  <BookCover book={row} width={34} />
                </>
              }
              trailing={
                <View className="items-end">
                  <Money amount={row.costValue} variant="bodyStrong" />
                  <Text variant="footnote" color="textSecondary">
                    {formatCopies(row.availableQty)}
                  </Text>
                </View>
              }
              isSelected={isSelected}
              onPress={() => toggleRow(row.id)}
            />
          );
        }}
      />
      {selectedRows.length > 0 && (
        <Button
          className="pb-4"
          icon="package-up"
          label={`Return ${formatCount(selectedRows.length, 'title')} to a supplier`}
          onPress={startSupplierReturn}
        />
      )}
    </>
  );
}
