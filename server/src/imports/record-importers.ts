import {Injectable} from '@nestjs/common';
import type {ImportKind} from '../domain/imports.js';
import type {ResourceTag} from '../domain/live-updates.js';
import {CustomerImporter} from './customers/customer-importer.js';
import type {RecordImporter} from './record-importer.js';
import {TitleImporter} from './titles/title-importer.js';

/** What an import of each kind changes. */
export const TAGS_BY_KIND: Record<ImportKind, ResourceTag[]> = {
  titles: ['Titles', 'Suppliers', 'Imports'],
  customers: ['Customers', 'Imports'],
};

@Injectable()
export class RecordImporters implements Record<ImportKind, RecordImporter> {
  constructor(
    readonly titles: TitleImporter,
    readonly customers: CustomerImporter,
  ) {}
}
