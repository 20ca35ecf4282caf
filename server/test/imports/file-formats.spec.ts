import {IMPORT_LIMITS} from '../../src/domain/imports.js';
import {createOwnerClient, setUpServer} from '../support/test-server.js';
import {buildSheetXml, buildWorkbook, importTitles, listRows, previewFile, uploadFile} from './support.js';

const server = setUpServer();
let owner;
beforeEach(async () => {
  owner = await createOwnerClient(server);
});

describe('files as people save them', () => {
  const cleanFile = 'ISBN,Title,Price\n9780306406157,Café’s,13.75\n';

  it.each([
    ['no byte order mark', cleanFile],
    ['a byte order mark', `\uFEFF${cleanFile}`],
    ['UTF-16', Buffer.from(`\uFEFF${cleanFile}`, 'utf16le')],
    ['Windows-1252', Buffer.from(cleanFile.replace('’', '\x92'), 'latin1')],
    ['semicolons and a decimal comma', 'ISBN;Title;Price\n9780306406157;Café’s;13,75\n'],
    ['tabs', 'ISBN\tTitle\tPrice\n9780306406157\tCafé’s\t13.75\n'],
    ['mixed line endings', 'ISBN,Title,Price\r\n\n9780306406157,Café’s,"13.75"\r\n'],
    ['other letter case and spacing', ' isbn ,TITLE,price (GBP)\n9780306406157,Café’s,13.75'],
    ['a title line and empty rows', 'Stock list, spring\n\nISBN;Title;Price\n;;\n9780306406157;Café’s;13,75\n\n'],
    ['a currency sign', 'ISBN,Title,Price\n978-0-306-40615-7,Café’s,£13.75'],
    [
      'a workbook with numeric cells',
      buildWorkbook(
        buildSheetXml([
          ['ISBN', 'Title', 'Price'],
          [9780306406157, 'Café’s', 13.750000000000002],
        ]),
      ),
    ],
    [
      'a workbook with a cover sheet',
      buildWorkbook(
        buildSheetXml([['Read me'], ['Counted in May']]),
        buildSheetXml([
          ['ISBN', 'Title', 'Price'],
          [306406152, 'Café’s', 13.75],
        ]),
      ),
    ],
  ])('reads the same title from a file with %s', async (_name, contents) => {
    expect(await importTitles(owner, contents)).toMatchObject([
      {isbn: '9780306406157', title: 'Café’s', priceMinor: 1375},
    ]);
  });

  it('keeps the first row of a file without a header', async () => {
    const titles = await importTitles(owner, 'Emma,19.99\nPersuasion,7.99', {mapping: {title: 0, priceMinor: 1}});

    expect(titles).toMatchObject([{title: 'Emma', priceMinor: 1999}, {title: 'Persuasion'}]);
  });

  it('reads quoted line breaks across parser chunks', async () => {
    const job = await previewFile(
      owner,
      `Title,Price,Description\r\n${`Emma,1,"${'a ""b""\r\n'.repeat(100)}"\r\n`.repeat(900)}`,
    );

    expect(job).toMatchObject({rowCount: 900, createCount: 900});
  });
});

describe('cells', () => {
  it.each([
    ['GBP', '19.99', 1999],
    ['GBP', '1,234.50', 123450],
    ['EUR', '1.234,50 €', 123450],
    ['EUR', '12,-', 1200],
    ['SEK', '1 234,50 kr', 123450],
    ['GBP', '1.2505E+03', 125050],
    ['JPY', '１５００', 1500],
    ['JPY', '¥1,500', 1500],
    ['JOD', '4.250', 4250],
  ])('reads the %s price %s as %i', async (currency, price, priceMinor) => {
    const client = await createOwnerClient(server, {currency});

    expect(await importTitles(client, `Title,Price\nEmma,"${price}"`)).toMatchObject([{priceMinor}]);
  });

  it("reads 1,200 by the decimal separator of the file's other numbers", async () => {
    expect(await importTitles(owner, 'Title,Price,Stock\nEmma,7.99,"1,200"')).toMatchObject([{onHand: 1200}]);
  });

  it('restores the leading zero of the ISBN 439023483', async () => {
    expect(await importTitles(owner, 'ISBN,Title,Price\n439023483,Emma,1')).toMatchObject([{isbn: '9780439023481'}]);
  });

  it.each([
    ['ROUNDED_CODE', 'ISBN', '9.78044E+12'],
    ['INVALID_ISBN', 'ISBN', '9780306406158'],
    ['INVALID_BARCODE', 'Barcode', '5012345678901'],
    ['AMBIGUOUS_NUMBER', 'Cost', '1.234'],
    ['NOT_A_NUMBER', 'Cost', '50p'],
    ['NEGATIVE_NUMBER', 'Cost', '-1'],
    ['NUMBER_TOO_LARGE', 'Stock', '99999999999'],
    ['NOT_WHOLE_NUMBER', 'Stock', '1.5'],
    ['AMBIGUOUS_PERCENT', 'Tax rate', '0.2'],
    ['NOT_YES_OR_NO', 'Archived', 'maybe'],
  ])('refuses a row with %s in column %s for %s', async (code, column, value) => {
    const job = await previewFile(owner, `Title,Price,${column}\n\nEmma,5,${value}`);

    expect(await listRows(owner, job, 'refused')).toMatchObject([{rowNumber: 3, problems: [{code, column, value}]}]);
  });

  it.each([
    ['EXTRA_CELLS', 'Emma,13,75'],
    ['TOTAL_ROW', 'Total,113.75'],
    ['TOO_MANY_DECIMALS', 'Emma,0.125'],
    ['MISSING_NAME', ',1'],
    ['MISSING_PRICE', 'Emma,'],
  ])('refuses with %s the row %s', async (code, row) => {
    const job = await previewFile(owner, `Title,Price\nPersuasion,7.99\n${row}`);

    expect(await listRows(owner, job, 'refused')).toMatchObject([{problems: [{code}]}]);
  });

  it("notes a price with another currency's sign", async () => {
    const job = await previewFile(owner, 'Title,Price\nEmma,€19.90');

    expect(await listRows(owner, job, 'notice')).toMatchObject([{problems: [{code: 'OTHER_CURRENCY'}]}]);
  });
});

describe('refused files', () => {
  it.each([
    ['IMPORT_EMPTY', 'an empty file', ''],
    ['IMPORT_EMPTY', 'a header alone', 'Title,Price\n'],
    ['IMPORT_UNREADABLE', 'binary data', '\x89PNG\0\0'],
    ['IMPORT_UNREADABLE', 'a truncated workbook', buildWorkbook('').subarray(0, 100)],
    ['IMPORT_UNREADABLE', 'a workbook with malformed XML', buildWorkbook('<row><c')],
    ['IMPORT_UNMATCHED_QUOTE', 'an unclosed quote', 'Title,Price\n"Emma,1\nPersuasion,2'],
    ['IMPORT_TOO_MANY_ROWS', 'one row too many', `Title,Price\n${'A,1\n'.repeat(IMPORT_LIMITS.rowCount + 1)}`],
    [
      'IMPORT_TOO_MANY_ROWS',
      'a distant workbook row',
      buildWorkbook('<row r="900000"><c r="A900000"><v>1</v></c></row>'),
    ],
    [
      'IMPORT_TOO_MANY_COLUMNS',
      'a distant workbook column',
      buildWorkbook('<row r="1"><c r="XFD1"><v>1</v></c></row>'),
    ],
  ])('returns %s for %s', async (code, _name, contents) => {
    const response = await uploadFile(owner, contents).expect(400);

    expect(response.body.code).toBe(code);
  });

  it('refuses a workbook that expands past its limit', async () => {
    const workbook = buildWorkbook('');
    const uncompressedSizeOffset = 22;
    workbook.writeUInt32LE(2 ** 31, uncompressedSizeOffset);

    const response = await uploadFile(owner, workbook).expect(400);

    expect(response.body.code).toBe('IMPORT_WORKBOOK_TOO_LARGE');
  });

  it('returns 400 without a file', async () => {
    await owner.post('/imports?kind=titles').expect(400);
  });
});
