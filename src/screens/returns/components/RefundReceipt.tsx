import {buildRefundReceipt} from '#domain/refund-receipt';
import {ReceiptActions} from '../../../components/ReceiptActions';
import {ReceiptCard} from '../../../components/ReceiptCard';
import {useFormatters} from '../../../hooks/useFormatters';
import {useShop} from '../../../hooks/useSession';
import type {SaleReturn} from '../../../services/api';

export function RefundReceipt({saleReturn}: {saleReturn: SaleReturn}) {
  const {formatDateTime} = useFormatters();
  const receipt = buildRefundReceipt(saleReturn, useShop(), formatDateTime(saleReturn.createdAt));
  return (
    <>
      <ReceiptCard receipt={receipt} />
      <ReceiptActions receipt={receipt} />
    </>
  );
}
