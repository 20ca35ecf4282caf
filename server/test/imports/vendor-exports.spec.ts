import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {importTitles} from './support.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

const LOYVERSE_HEADER =
  'Handle,SKU,Name,Sold by weight,Option 1 value,Cost,Barcode,Track stock,Price [Quay],In stock [Quay]';
const SHOPIFY_HEADER =
  'Handle,Title,Body (HTML),Vendor,Option1 Name,Option1 Value,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Barcode,Cost per item,Image Src';

describe('exports of other systems', () => {
  it.each([
    [
      'Square',
      'Token,Item Name,Variation Name,SKU,GTIN,Price,Default Unit Cost,Current Quantity Quay,Price Quay\nT1,Emma,Regular,A1,9780306406157,8.99,5.40,3,',
    ],
    ['Shopify', `${SHOPIFY_HEADER}\nemma,Emma,,Quay,Title,Default Title,shopify,3,8.99,'9780306406157,5.40,`],
    ['Loyverse', `${LOYVERSE_HEADER}\nemma,10001,Emma,N,,5.40,9780306406157,Y,8.99,3.000`],
    [
      'Lightspeed X-Series',
      'id,handle,sku,name,supply_price,retail_price,active,track_inventory,inventory_Quay\n1,emma,9780306406157,Emma,5.4,8.99,1,1,3',
    ],
    [
      'Lightspeed R-Series',
      'System ID,UPC,EAN,Custom SKU,Item,Qty.,Price,Default Cost\n21000,,9780306406157,,Emma,3,£8.99,5.400000000',
    ],
  ])('matches the columns of %s unaided', async (_name, contents) => {
    expect(await importTitles(owner, contents)).toMatchObject([
      {title: 'Emma', isbn: '9780306406157', barcode: null, priceMinor: 899, costMinor: 540, onHand: 3},
    ]);
  });

  it("gives a variant its product's title and plain description, and skips a picture row", async () => {
    const titles = await importTitles(
      owner,
      [
        SHOPIFY_HEADER,
        'tote,Tote,<p>Cotton &amp; jute</p>,Quay,Colour,Blue,shopify,1,9.00,,,',
        'tote,,,,,Red,,,9.50,,,',
        'tote,,,,,,,,,,,back.jpg',
      ].join('\n'),
    );

    expect(titles).toMatchObject([
      {title: 'Tote (Blue)', description: 'Cotton & jute', trackStock: true},
      {title: 'Tote (Red)', description: 'Cotton & jute', trackStock: false},
    ]);
  });

  it('keeps a ten-digit barcode that only happens to be a valid ISBN-10', async () => {
    const titles = await importTitles(owner, 'Title,Price,Barcode\nA,1,0306406152\nB,1,0306406153');

    expect(titles[0]).toMatchObject({isbn: null, barcode: '0306406152'});
  });

  it('reads a variable price as an open price, and the SKU as a shop code', async () => {
    const titles = await importTitles(owner, `${LOYVERSE_HEADER}\nwrap,10002,Gift wrap,N,,0.00,,N,variable,`);

    expect(titles).toMatchObject([{openPrice: true, trackStock: false, barcode: '10002'}]);
  });

  it('takes the ISBN from the column that a spreadsheet has not rounded', async () => {
    const titles = await importTitles(owner, 'isbn,isbn13,title,price\n439023483,9.78043902348e+12,Emma,1');

    expect(titles).toMatchObject([{isbn: '9780439023481'}]);
  });
});
