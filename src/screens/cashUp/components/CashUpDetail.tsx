import {ScrollView, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {DetailHeading} from '../../../components/DetailHeading';
import {DetailRow} from '../../../components/DetailRow';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Money} from '../../../components/Money';
import {QueryView} from '../../../components/QueryView';
import {SectionLabel} from '../../../components/SectionLabel';
import {DETAIL_CONTENT_CLASS} from '../../../components/shell/ListDetailScreen';
import {StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {buildCashUpSections} from '../../../features/cashUp/cashUpSections';
import {createCashUpPdf} from '../../../features/cashUp/createCashUpPdf';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import {useShareFile} from '../../../hooks/useShareFile';
import {useGetCashUpQuery, type CashMovement, type CashUp} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import {getVarianceBadge} from '../getVarianceBadge';
import {CashUpActions} from './CashUpActions';
import {UnsyncedSalesWarning} from './UnsyncedSalesWarning';

function CashMovementRow({movement: {reason, at, staff, amount}}: {movement: CashMovement}) {
  const {formatRelativeTime} = useFormatters();
  return (
    <ListRow
      isFlush
      title={reason}
      titleVariant="bodyMedium"
      subtitle={joinDetails(formatRelativeTime(at), staff.name)}
      leading={<IconTile icon={amount > 0 ? 'cash-plus' : 'cash-minus'} />}
      trailing={<Money amount={amount} />}
    />
  );
}

function CashUpOverview({cashUp}: {cashUp: CashUp}) {
  const shop = useShop();
  const {formatMoney, formatDateTime} = useFormatters();
  const shareAction = useShareFile(files => createCashUpPdf(cashUp, shop, files));
  const {closedAt, countedCash, lateCash, movements, note} = cashUp;
  const opening = `Opened ${formatDateTime(cashUp.openedAt)} by ${cashUp.openedBy.name}`;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={DETAIL_CONTENT_CLASS}>
      <DetailHeading
        title={cashUp.tillName}
        subtitle={closedAt ? `${opening}\nClosed ${formatDateTime(closedAt)} by ${cashUp.closedBy?.name}` : opening}
        badge={getVarianceBadge(cashUp.variance, formatMoney)}
      />
      <View className="flex-row gap-2">
        <StatTile label="Expected" value={formatMoney(cashUp.expectedCash)} />
        <StatTile label="Counted" value={countedCash === null ? 'Not yet' : formatMoney(countedCash)} />
      </View>
      {!closedAt && <UnsyncedSalesWarning tillId={cashUp.tillId} />}
      {!closedAt && <CashUpActions cashUp={cashUp} />}
      {lateCash !== 0 && (
        <Banner
          tone="primary"
          icon="cloud-check-outline"
          message={`Includes ${formatMoney(lateCash)} of cash sales that synced after closing.`}
        />
      )}
      {note !== '' && <Text>{note}</Text>}
      {buildCashUpSections(cashUp).map(({title, rows}) => (
        <View key={title} className="gap-2 pt-2">
          <SectionLabel label={title} />
          {rows.map(({label, amount, isStrong}) => (
            <DetailRow key={label} label={label} value={formatMoney(amount)} isStrong={isStrong} />
          ))}
        </View>
      ))}
      {movements.length > 0 && (
        <View className="pt-2">
          <SectionLabel label="Paid in and out" />
          {movements.map(movement => (
            <CashMovementRow key={movement.id} movement={movement} />
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        icon="export-variant"
        label="Share summary"
        isLoading={shareAction.isRunning}
        onPress={shareAction.runAction}
      />
    </ScrollView>
  );
}

export function CashUpDetail({cashUpId}: {cashUpId: string}) {
  const cashUpQuery = useGetCashUpQuery({id: cashUpId});
  return <QueryView query={cashUpQuery}>{cashUp => <CashUpOverview cashUp={cashUp} />}</QueryView>;
}
