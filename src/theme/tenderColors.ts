import type {Tender} from '#domain/sales';

/** Chart colours, the same in both themes. */
export const TENDER_COLORS: Record<Tender, string> = {
  card: '#818CF8',
  cash: '#D4AF37',
  account: '#34D399',
  voucher: '#FB7185',
  transfer: '#38BDF8',
};
