import {Injectable} from '@nestjs/common';
import moment from 'moment-timezone';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {ConflictError, NotFoundError} from '../common/errors.js';
import {convertToGiftReceipt} from '../domain/gift-receipt.js';
import {buildReceipt, type Receipt, type ReceiptRow} from '../domain/receipt.js';
import {buildMail, type MailRow} from '../mail/mail-layout.js';
import {MailService} from '../mail/mail.service.js';
import {RateLimitsService, type RateLimitRule} from '../rate-limits/rate-limits.service.js';
import {findSale} from '../sales/sale-queries.js';
import type {EmailReceiptBody} from './sales-history.schemas.js';

const RECEIPT_MAIL_LIMIT: RateLimitRule = {name: 'receipt-mail', maxRequestCount: 500, windowMinutes: 60};

function buildMailRows({itemRows, totalRow, detailRows}: Receipt): MailRow[] {
  const convertRow = ({label, note, amount}: ReceiptRow): MailRow => ({label, detail: note, value: amount});
  const totalRows = totalRow ? [{...convertRow(totalRow), isEmphasized: true}] : [];
  return [...itemRows.map(convertRow), ...totalRows, ...detailRows.map(convertRow)];
}

@Injectable()
export class ReceiptMailService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async emailReceipt(actor: Actor, {saleClientId, email, isGift}: EmailReceiptBody): Promise<void> {
    const {shop} = actor;
    const fullReceipt = await this.loadReceipt(actor, saleClientId);
    const receipt = isGift ? convertToGiftReceipt(fullReceipt) : fullReceipt;
    const heading = isGift ? 'Your gift receipt' : 'Your receipt';
    await this.rateLimits.consumeRequest(RECEIPT_MAIL_LIMIT, shop.id);
    await this.mail.enqueueMail(
      this.dataSource.manager,
      buildMail({
        to: email,
        subject: `${heading} from ${shop.name}`,
        shop,
        heading,
        paragraphs: [receipt.heading],
        rows: buildMailRows(receipt),
        notes: [
          `To return something, show us this e-mail or quote ${receipt.code}.`,
          receipt.footer,
          shop.taxNumber && `Tax no. ${shop.taxNumber}`,
        ].filter(Boolean),
      }),
    );
  }

  private async loadReceipt({shop}: Actor, clientId: string): Promise<Receipt> {
    const sale = await findSale(this.dataSource.manager, {shopId: shop.id, clientId});
    if (!sale) throw new NotFoundError('Sale', clientId);
    if (sale.status !== 'paid') {
      throw new ConflictError('RECEIPT_UNAVAILABLE', `Sale ${sale.id} has status ${sale.status}, not paid`);
    }
    const formattedTime = moment.tz(sale.createdAt, shop.timeZone).format('D MMM YYYY, HH:mm');
    return buildReceipt({...sale, createdAt: sale.createdAt.toISOString()}, shop, formattedTime);
  }
}
