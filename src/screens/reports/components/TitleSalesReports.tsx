import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {BookCover} from '../../../components/BookCover';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {PagedList} from '../../../components/PagedList';
import {QueryView} from '../../../components/QueryView';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';
import {api, useListTitleSalesQuery, type TitleSalesRow} from '../../../services/api';
import {createPagedQuery} from '../../../services/api/createPagedQuery';
import type {DateRange} from '../../../utils/dateRanges';
import {formatIsbn} from '../../../utils/isbn';
import {formatNumber, joinDetails} from '../../../utils/text';
import {FRESH_QUERY_OPTIONS, type ReportProps} from '../reportTypes';
import {NoSalesState} from './NoSalesState';

const CARD_TITLE_COUNT = 6;

const useTitleSalesPages = createPagedQuery(api.endpoints.listTitleSales, ['Reports']);

function SoldCount({row}: {row: TitleSalesRow}) {
  return <Text variant="bodyStrong">{formatNumber(row.qty)} sold</Text>;
}

function TitleSalesList({range, scope}: {range: DateRange; scope: 'all' | 'books'}) {
  const navigation = useNavigation();
  const query = useTitleSalesPages({...range, scope});
  return (
    <PagedList
      query={query}
      emptyState={<NoSalesState />}
      renderRow={row => (
        <ListRow
          title={row.title}
          titleVariant="bookTitle"
          subtitle={joinDetails(row.author, scope === 'books' && formatIsbn(row.isbn))}
          leading={<BookCover book={row} width={34} />}
          trailing={
            <View className="items-end">
              <SoldCount row={row} />
              <Money amount={row.revenue} variant="footnote" color="textSecondary" />
            </View>
          }
          onPress={() => navigation.navigate('Inventory', {titleId: row.id})}
        />
      )}
    />
  );
}

export function TopTitlesReport({range}: ReportProps) {
  return <TitleSalesList range={range} scope="all" />;
}

export function ChartSalesReport({range}: ReportProps) {
  return (
    <>
      <Text color="textSecondary">Copies sold of each ISBN, less returns. Export this for a bestseller chart.</Text>
      <TitleSalesList range={range} scope="books" />
    </>
  );
}

export function TopTitlesCard({range}: {range: DateRange}) {
  const {isWide} = useLayout();
  const query = useListTitleSalesQuery({...range, limit: CARD_TITLE_COUNT}, FRESH_QUERY_OPTIONS);
  return (
    <Card className={`gap-1 p-5 ${isWide ? 'flex-1' : ''}`}>
      <Text role="heading" variant="strong" className="mb-1">
        Top titles
      </Text>
      <QueryView query={query}>
        {({items}) =>
          items.length === 0 ? (
            <Text color="textSecondary">No titles were sold on these dates.</Text>
          ) : (
            items.map(row => (
              <ListRow
                key={row.id}
                isFlush
                title={row.title}
                titleVariant="bookTitle"
                subtitle={row.author}
                leading={<BookCover book={row} width={34} />}
                trailing={<SoldCount row={row} />}
              />
            ))
          )
        }
      </QueryView>
    </Card>
  );
}
