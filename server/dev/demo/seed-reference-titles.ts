import {Readable} from 'node:stream';
import {OnixService} from '../../src/onix/onix.service.js';
import type {DemoContext} from './demo-context.js';

/** Books that the demo shop does not stock. Scanning one of these ISBNs fills in the form for a new title. */
const REFERENCE_BOOKS = [
  [
    '9781999000011',
    'The Riddle of the Sands',
    'Erskine Childers',
    '8.99',
    'Two friends sail into a secret among the Frisian Islands.',
  ],
  [
    '9781999000028',
    'Sailing Alone Around the World',
    'Joshua Slocum',
    '10.99',
    'Three years and 46,000 miles in the sloop Spray.',
  ],
  [
    '9781999000035',
    'The Country of the Pointed Firs',
    'Sarah Orne Jewett',
    '7.99',
    'A summer in a fishing village on the coast of Maine.',
  ],
];

function formatProduct([isbn, title, author, price, description]: string[]): string {
  return `<Product>
    <ProductIdentifier><ProductIDType>15</ProductIDType><IDValue>${isbn}</IDValue></ProductIdentifier>
    <ProductForm>BC</ProductForm>
    <Title><TitleType>01</TitleType><TitleText>${title}</TitleText></Title>
    <Contributor><ContributorRole>A01</ContributorRole><PersonName>${author}</PersonName></Contributor>
    <OtherText><TextTypeCode>01</TextTypeCode><Text>${description}</Text></OtherText>
    <Publisher><PublisherName>Quayside Press</PublisherName></Publisher>
    <SupplyDetail><Price>
      <PriceTypeCode>02</PriceTypeCode><PriceAmount>${price}</PriceAmount><TaxRatePercent1>0</TaxRatePercent1>
    </Price></SupplyDetail>
  </Product>`;
}

export async function seedReferenceTitles({app, owner}: DemoContext): Promise<void> {
  const feed = Buffer.from(`<ONIXMessage>${REFERENCE_BOOKS.map(formatProduct).join('')}</ONIXMessage>`);
  await app.get(OnixService).importFeed(owner.shop, Readable.from([feed]), {defaultCurrency: owner.shop.currency});
}
