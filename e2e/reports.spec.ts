import {readFile} from 'node:fs/promises';
import moment from 'moment';
import {shareFile} from './support/files';
import {expect, test} from './support/fixtures';

const CSV_HEADERS = {
  Takings: 'Date,Card',
  'Top titles': 'Title,Author,ISBN,Copies sold,Sales',
  Tax: 'Rate (%),Net,Tax,Gross',
  Margin: 'Date,Sales without tax,Cost,Profit,Margin (%)',
  'Stock value': 'Location,Titles,Copies,At cost,At retail',
  'Slow stock': 'Title,Author,ISBN,Location,Copies,At cost,Last sold',
  'Chart sales': 'ISBN,Copies sold,Sales,Title',
};

test('each report exports its own CSV file', async ({device, owner}) => {
  await device.signIn(owner);
  await device.openSection('Reports');

  for (const [report, header] of Object.entries(CSV_HEADERS)) {
    await device.pressButton(report);
    const download = await shareFile(device, 'Export CSV');
    expect(await readFile(await download.path(), 'utf8')).toContain(header);
  }
});

test('slow stock becomes a supplier return', async ({device, owner}) => {
  const supplier = await owner.post('/suppliers', {name: 'Northgate'});
  await owner.post('/titles', {
    title: 'Middlemarch',
    priceMinor: 1000,
    costMinor: 600,
    onHand: 3,
    supplierId: supplier.id,
  });
  await device.signIn(owner);
  await device.openSection('Reports');
  await device.pressButton('Slow stock');
  await device.pressButton(/Unsold since/);
  await device.getField('Date').fill(moment().add(2, 'days').format('YYYY-MM-DD'));
  await device.pressButton('Done');

  await device.pressButton(/Middlemarch/);
  await device.pressButton('Return 1 title to a supplier');
  await device.pressButton('Save return');

  await expect(device.getField('Credit expected £18.00')).toBeVisible();
});
