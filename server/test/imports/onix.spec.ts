import {once} from 'node:events';
import {createServer} from 'node:http';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {listTitles} from './support.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

const ISBN = '9780306406157';
const IDENTIFIER = `<ProductIdentifier><ProductIDType>15</ProductIDType><IDValue>${ISBN}</IDValue></ProductIdentifier>`;

const ONIX_21_REFERENCE = `<ONIXMessage><Header><DefaultCurrencyCode>GBP</DefaultCurrencyCode></Header><Product>${IDENTIFIER}
  <ProductForm>BB</ProductForm><Title><TitleType>01</TitleType><TitleText>The Caf&eacute;</TitleText></Title>
  <Contributor><ContributorRole>A01</ContributorRole><PersonNameInverted>Byron, Ada</PersonNameInverted></Contributor>
  <OtherText><TextTypeCode>01</TextTypeCode><Text><![CDATA[<p>Tea &amp; <b>cake</b></p>]]></Text></OtherText>
  <Publisher><PublisherName>Quay Press</PublisherName></Publisher>
  <SupplyDetail><Price><PriceTypeCode>02</PriceTypeCode><PriceAmount>7.99</PriceAmount></Price></SupplyDetail>
</Product></ONIXMessage>`;

const ONIX_3_SHORT = `<ONIXmessage release="3.0" xmlns="http://ns.editeur.org/onix/3.0/short"><product>
  <productidentifier><b221>03</b221><b244>${ISBN}</b244></productidentifier>
  <descriptivedetail><b012>BB</b012>
    <collection><titledetail><b202>01</b202><titleelement><b203>A series</b203></titleelement></titledetail></collection>
    <titledetail><b202>01</b202><titleelement><x409>01</x409><b030>The</b030><b031>Café</b031></titleelement></titledetail>
    <contributor><b035>B06</b035><b036>A Translator</b036></contributor>
    <contributor><b035>A01</b035><b039>Ada</b039><b040>Byron</b040></contributor>
  </descriptivedetail>
  <collateraldetail><textcontent><x426>03</x426><d104><p>Tea &amp; <b>cake</b></p></d104></textcontent></collateraldetail>
  <publishingdetail><publisher><b081>Quay Press</b081></publisher></publishingdetail>
  <productsupply><supplydetail>
    <price><x462>02</x462><j151>9.50</j151><j152>EUR</j152></price>
    <price><x462>02</x462><j151>7.990</j151><j152>GBP</j152></price>
  </supplydetail></productsupply>
</product></ONIXmessage>`;

function uploadFeed(contents, query = '') {
  return owner.post(`/reference-titles/onix${query}`).attach('file', Buffer.from(contents), 'feed.xml');
}

async function findReference(client = owner) {
  const response = await client.get(`/reference-titles/${ISBN}`).expect(200);
  return response.body.referenceTitle;
}

describe('POST /reference-titles/onix', () => {
  it.each([
    ['ONIX 2.1 with reference tags', ONIX_21_REFERENCE],
    ['ONIX 3 with short tags', ONIX_3_SHORT],
    ['ISO-8859-1', Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${ONIX_3_SHORT}`, 'latin1')],
  ])('reads %s', async (_name, feed) => {
    await uploadFeed(feed).expect(200);

    expect(await findReference()).toMatchObject({
      title: 'The Café',
      author: 'Ada Byron',
      publisher: 'Quay Press',
      format: 'hardback',
      description: 'Tea & cake',
      priceMinor: 799,
    });
  });

  it('creates no stock', async () => {
    await uploadFeed(ONIX_3_SHORT).expect(200);

    expect(await listTitles(owner)).toEqual([]);
  });

  it("hides a shop's records from another shop", async () => {
    await uploadFeed(ONIX_3_SHORT).expect(200);

    expect(await findReference(await createOwnerClient(server))).toBeNull();
  });

  it.each([
    ['', null],
    ['?defaultCurrency=GBP', 799],
  ])('reads a price without a currency, with query "%s", as %s', async (query, priceMinor) => {
    await uploadFeed(ONIX_21_REFERENCE.replace(/<Header>.*<\/Header>/, ''), query).expect(200);

    expect(await findReference()).toMatchObject({priceMinor});
  });

  it('skips a digital product', async () => {
    const response = await uploadFeed(ONIX_3_SHORT.replace('>BB<', '>ED<'));

    expect(response.body).toMatchObject({savedCount: 0, digitalCount: 1});
  });

  it('removes a record on a deletion notice', async () => {
    await uploadFeed(ONIX_3_SHORT);

    await uploadFeed(
      `<ONIXMessage><Product><NotificationType>05</NotificationType>${IDENTIFIER}</Product></ONIXMessage>`,
    );

    expect(await findReference()).toBeNull();
  });

  it.each([
    ['ONIX_NOT_RECOGNISED', 'Title,Price'],
    ['ONIX_NOT_RECOGNISED', '<html></html>'],
    ['ONIX_NOT_RECOGNISED', ''],
    ['ONIX_MALFORMED', ONIX_3_SHORT.replace('</ONIXmessage>', '')],
  ])('returns %s and saves nothing for invalid feed %#', async (code, feed) => {
    const response = await uploadFeed(feed).expect(400);

    expect(response.body.code).toBe(code);
    expect(await findReference()).toBeNull();
  });

  it('fetches neither the DTD nor an external entity', async () => {
    const handleRequest = vi.fn((_request, response) => response.end());
    const dtdServer = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(dtdServer, 'listening');
    const url = `http://127.0.0.1:${dtdServer.address().port}`;
    const doctype = `<!DOCTYPE ONIXMessage SYSTEM "${url}/onix.dtd" [<!ENTITY external SYSTEM "${url}/entity">]>`;

    await uploadFeed(doctype + ONIX_21_REFERENCE.replace('Quay Press', '&external;')).expect(400);

    dtdServer.close();
    expect(handleRequest).not.toHaveBeenCalled();
  });
});
