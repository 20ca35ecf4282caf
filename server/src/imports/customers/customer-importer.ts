import {Injectable} from '@nestjs/common';
import {IsNull, type EntityManager} from 'typeorm';
import type {Actor} from '../../auth/actor.js';
import {emailSchema} from '../../common/schemas.js';
import {AccountLedgerService} from '../../customers/account-ledger.service.js';
import {buildCustomerSearchText} from '../../customers/customer-search.js';
import {Customer} from '../../customers/customer.entity.js';
import {CustomersService} from '../../customers/customers.service.js';
import type {ImportField} from '../../domain/imports.js';
import {LIMITS} from '../../domain/limits.js';
import {normalizeText} from '../../domain/search.js';
import {
  omitUndefined,
  type ExistingRecord,
  type RecordImporter,
  type RecordKey,
  type RecordValues,
  type RecordWrite,
} from '../record-importer.js';
import {isRoundedCode} from '../rows/parse-codes.js';
import type {RowReader} from '../rows/row-reader.js';

function joinCells(reader: RowReader, fields: ImportField[], separator: string): string {
  return fields
    .map(field => reader.getCell(field))
    .filter(Boolean)
    .join(separator);
}

function readEmail(reader: RowReader): string | undefined {
  const cell = reader.getValueCell('email');
  if (cell === '') return undefined;
  return emailSchema.safeParse(cell).data ?? reader.addError('INVALID_EMAIL', 'email');
}

function readPhone(reader: RowReader): string | undefined {
  const cell = reader.getValueCell('phone').replace(/^'/, '');
  return isRoundedCode(cell)
    ? reader.addError('ROUNDED_CODE', 'phone')
    : reader.readText('phone', LIMITS.shortTextLength, cell);
}

@Injectable()
export class CustomerImporter implements RecordImporter {
  constructor(
    private readonly customers: CustomersService,
    private readonly ledger: AccountLedgerService,
  ) {}

  parseRow(reader: RowReader): RecordValues {
    const name =
      reader.getCell('name') || joinCells(reader, ['firstName', 'lastName'], ' ') || reader.getCell('company');
    const nameField = (['name', 'lastName', 'firstName'] as const).find(field =>
      reader.context.layout.getHeader(field),
    );
    return omitUndefined({
      name: reader.readName(nameField ?? 'company', LIMITS.nameLength, name),
      email: readEmail(reader),
      phone: readPhone(reader),
      address: reader.readText('address', LIMITS.noteLength, joinCells(reader, ['address', 'town', 'postcode'], '\n')),
      notes: reader.readText('notes', LIMITS.noteLength),
      creditLimitMinor: reader.readMoney('creditLimitMinor'),
      balanceMinor: reader.readMoney('balanceMinor', {isSigned: true}),
      discountPct: reader.readPercent('discountPct'),
    });
  }

  getKeys({name = '', email, phone = ''}: RecordValues): RecordKey[] {
    if (email) return [{value: `email:${email}`, uniqueField: 'email'}];
    return [{value: `name:${normalizeText(name)}|${phone.replace(/\D/g, '')}`}];
  }

  async findRecords(manager: EntityManager, shopId: string, rows: RecordValues[]): Promise<ExistingRecord[]> {
    const emails = rows.flatMap(row => row.email ?? []);
    const namePrefixes = rows.filter(row => !row.email).map(row => normalizeText(row.name ?? ''));
    return manager
      .createQueryBuilder(Customer, 'customer')
      .where({shopId, erasedAt: IsNull()})
      .andWhere("(email = ANY (:emails) OR email = '' AND search_text ^@ ANY (:namePrefixes))", {emails, namePrefixes})
      .orderBy('id')
      .getMany();
  }

  completeNewRecord(values: RecordValues): RecordValues {
    return values;
  }

  selectUpdatableValues({balanceMinor: _balanceMinor, ...values}: RecordValues): RecordValues {
    return values;
  }

  async writeRecords(manager: EntityManager, actor: Actor, writes: RecordWrite[]): Promise<void> {
    for (const {recordId, values} of writes) {
      if (recordId) await this.updateCustomer(manager, actor.shop.id, recordId, values);
      else await this.insertCustomer(manager, actor, values);
    }
  }

  private async insertCustomer(
    manager: EntityManager,
    actor: Actor,
    {name = '', balanceMinor, ...fields}: RecordValues,
  ): Promise<void> {
    await this.customers.insertCustomer(manager, actor, {...fields, name, openingBalanceMinor: balanceMinor});
  }

  private async updateCustomer(
    manager: EntityManager,
    shopId: string,
    id: string,
    values: RecordValues,
  ): Promise<void> {
    const customer = await this.ledger.lockCustomer(manager, shopId, id);
    // An erasure after the preview must not be undone.
    if (customer.erasedAt) return;
    await manager.update(Customer, id, {...values, searchText: buildCustomerSearchText({...customer, ...values})});
  }
}
