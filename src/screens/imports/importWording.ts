import type {ImportKind} from '#domain/imports';

interface ImportWording {
  screenTitle: string;
  noun: string;
  chooseTitle: string;
  chooseMessage: string;
  matchRule: string;
  keptOnUpdate: string;
  doneLabel: string;
}

export const IMPORT_WORDING: Record<ImportKind, ImportWording> = {
  titles: {
    screenTitle: 'Import titles',
    noun: 'title',
    chooseTitle: 'Bring your stock list',
    chooseMessage: 'Choose your own spreadsheet, or an export from Square, Shopify, Loyverse or Lightspeed.',
    matchRule: 'Matched by ISBN or barcode, or else by title and author.',
    keptOnUpdate: 'stock',
    doneLabel: 'See the inventory',
  },
  customers: {
    screenTitle: 'Import customers',
    noun: 'customer',
    chooseTitle: 'Bring your customers',
    chooseMessage: 'Choose a spreadsheet of names, with contact details, credit limits and what each one owes.',
    matchRule: 'Matched by e-mail, or else by name and phone.',
    keptOnUpdate: 'balance',
    doneLabel: 'See the customers',
  },
};
