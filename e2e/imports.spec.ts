import {readFile} from 'node:fs/promises';
import {pickFile, shareFile} from './support/files';
import {expect, test} from './support/fixtures';

const STOCK_LIST = 'ISBN;Title;Ticket;Stock\n978-0-306-40615-7;Middlemarch;13,75;3\n9,78044E+12;Emma;8,99;1\n';

test('an owner imports a stock list, shares its refused row and finds the book on the till', async ({
  device,
  owner,
}) => {
  await device.signIn(owner);
  await device.openSection('Inventory');
  await device.pressButton('Import a file');
  await pickFile(device, 'Choose a file', 'stock.csv', STOCK_LIST);
  await device.getField('Price').selectOption({label: 'Ticket'});
  await device.pressButton('Preview');
  await device.pressButton('Import 1 title');
  await expect(device.getHeading('1 title imported')).toBeVisible();

  const download = await shareFile(device, 'Share 1 refused row');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFRow,.*\r\n3,"ISBN: A spreadsheet has rounded/);

  await device.pressButton('See the inventory');
  await expect(device.getHeading('Inventory')).toBeVisible();
  await device.openSection('Till');
  await device.addToBasket('Middlemarch');
  await expect(device.getButton('Pay £13.75')).toBeVisible();
});
