import {pickFile, shareFile} from '../support/files';
import {captureScreen, test} from './support';

const STOCK_LIST = `Spring stock list

ISBN,Title,Author,Price,Cost,Qty,Supplier,Notes
9780306406157,Middlemarch,George Eliot,10.99,6.59,7,Quayside Wholesale,Signed
9781999000011,The Riddle of the Sands,Erskine Childers,8.99,5.39,3,Quayside Wholesale,
9781999000028,Sailing Alone Around the World,Joshua Slocum,10.99,6.594,-1,Quayside Wholesale,
9781999000035,The Country of the Pointed Firs,Sarah Orne Jewett,7.99,4.79,12,Northern Books,
,Canvas tote bag,,9.50,3.10,40,,
9.78044E+12,Jane Eyre,Charlotte Brontë,8.99,5.39,2,Northern Books,
9780306406158,Villette,Charlotte Brontë,tbc,5.39,1,Northern Books,
`;

const ONIX_FEED = `<ONIXMessage><Product><ISBN>9781999000011</ISBN><ProductForm>BB</ProductForm>
  <DistinctiveTitle>The Riddle of the Sands</DistinctiveTitle><PublisherName>Quayside Press</PublisherName>
  <Contributor><PersonName>Erskine Childers</PersonName></Contributor>
  <SupplyDetail><Price><PriceTypeCode>02</PriceTypeCode><PriceAmount>14.99</PriceAmount></Price></SupplyDetail>
</Product></ONIXMessage>`;

test('importing titles', async ({device, owner, server}) => {
  await owner.post('/titles', {isbn: '9780306406157', title: 'Middlemarch', priceMinor: 1000});
  await device.signIn(owner);
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await device.pressButton(/^Import titles/);
  await pickFile(device, 'Choose a file', 'empty.csv', 'Title,Price');
  await device.getText('has no rows').waitFor();
  await captureScreen(device, 'import-file-failed');
  await pickFile(device, 'Choose a file', 'spring-stock.csv', STOCK_LIST);
  await device.getField('Price').selectOption({label: 'Not in the file'});
  await captureScreen(device, 'import-columns-no-price');
  await device.getField('Price').selectOption({label: 'Price'});
  await captureScreen(device, 'import-columns');
  await device.pressButton('Preview');
  await device.getText('Canvas tote bag').waitFor();
  await captureScreen(device, 'import-preview');
  await device.pressButton('Updated 1');
  await captureScreen(device, 'import-preview-updated');
  await device.pressButton('Refused 2');
  await captureScreen(device, 'import-preview-refused');
  await device.pressButton('Start again');
  await captureScreen(device, 'import-start-again');
  await device.pressButton('Close');

  await server.dataSource.query("UPDATE import_job SET status = 'failed'");
  await device.pressButton('Back');
  await device.pressButton('Tools');
  await device.pressButton(/^Import titles/);
  await device.getButton('Carry on').waitFor();
  await captureScreen(device, 'import-interrupted');
  await device.pressButton('Stop importing');
  await captureScreen(device, 'import-stop');
  await device.pressButton('Close');
  await device.pressButton('Carry on');
  await device.getText('5 titles imported').waitFor();
  await captureScreen(device, 'import-result');
});

test('an import in progress', async ({device, owner, server}) => {
  await device.signIn(owner);
  await device.openSection('Inventory');
  await device.pressButton('Tools');
  await device.pressButton(/^Import titles/);
  await pickFile(device, 'Choose a file', 'spring-stock.csv', STOCK_LIST);
  await device.pressButton('Preview');
  await device.getText('Canvas tote bag').waitFor();

  // A real import of five rows ends before it can be captured, and this lock holds it at its first write.
  await server.dataSource.transaction(async manager => {
    await manager.query('LOCK TABLE title IN SHARE MODE');
    await device.pressButton(/^Import \d/);
    await device.getText('Importing titles').waitFor();
    await captureScreen(device, 'import-running');
  });
});

test('settings, exports and ONIX', async ({device, owner}) => {
  await device.signIn(owner);
  await device.openSection('Settings');
  await device.pressButton(/^Import and export/);
  await captureScreen(device, 'data-settings');
  await device.pressButton(/^Publishers’ book details/);
  await captureScreen(device, 'onix');
  await pickFile(device, 'Choose an ONIX file', 'quayside-spring.xml', ONIX_FEED);
  await device.getButton('They are in GBP').waitFor();
  await captureScreen(device, 'onix-result');
  await device.pressButton('They are in GBP');
  await device.getButton('They are in GBP').waitFor({state: 'hidden'});
  await device.pressButton('Done');
  await device.pressButton(/^Stock movements/);
  await captureScreen(device, 'export-period');
  await shareFile(device, 'Share CSV file');

  await device.openSection('Inventory');
  await captureScreen(device, 'inventory-first-book');
  await device.pressButton('Add title');
  await device.getField('ISBN').fill('978-1-999000-01-1');
  await device.getText('Filled in from').waitFor();
  await captureScreen(device, 'title-from-onix');

  await device.pressButton('Save title');
  await device.getHeading('Inventory').waitFor();
  await device.openSection('Customers');
  await device.pressButton('Import a file');
  await device.getButton('Choose a file').waitFor();
  await device.page.context().setOffline(true);
  await captureScreen(device, 'import-offline');
});
