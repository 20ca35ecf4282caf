import {useNavigation} from '@react-navigation/native';
import {getLookupCodes} from '#domain/barcodes';
import {sumBy} from '#domain/money';
import {Badge} from '../../../components/Badge';
import {Banner} from '../../../components/Banner';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useFormatters} from '../../../hooks/useFormatters';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useAppSelector} from '../../../hooks/useStore';
import {joinDetails} from '../../../utils/text';

/** What the last scan found: the title and its quantity in the basket, or an offer to create it. */
export function ScanResult({code}: {code: string}) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const {formatMoney} = useFormatters();
  const title = useCatalogue().index.findByCode(code);
  const qty = useAppSelector(state => sumBy(state.basket.lines, line => (line.titleId === title?.id ? line.qty : 0)));
  const [validCode] = getLookupCodes(code);

  if (!validCode) return <Banner message="That barcode couldn’t be read. Try again." />;
  return (
    <Card aria-live="polite">
      {title ? (
        <ListRow
          title={title.title}
          titleVariant="bookTitle"
          subtitle={joinDetails(title.author, formatMoney(title.priceMinor))}
          leading={<BookCover book={title} />}
          trailing={qty > 0 && <Badge tone="success" label={`${qty} in basket`} />}
        />
      ) : (
        <ListRow
          title="Not in your inventory"
          subtitle={validCode}
          leading={<IconTile icon="book-search-outline" tone="warning" />}
          trailing={
            <Button
              label="Create title"
              disabledReason={offlineReason}
              onPress={() => navigation.navigate('AddTitle', {code: validCode, addsToBasket: true})}
            />
          }
        />
      )}
    </Card>
  );
}
