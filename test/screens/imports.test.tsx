import {screen} from '@testing-library/react-native';
import {buildPage, buildStaff} from '../support/factories';
import {FakeServer} from '../support/FakeServer';
import {fillField, openSection, pressButton, renderSignedInApp} from '../support/renderApp';

function buildImportJob(fields = {}) {
  return {
    id: 'job-1',
    kind: 'titles',
    status: 'uploaded',
    fileName: 'stock.csv',
    sheetName: '',
    sourceName: '',
    headers: ['Title', 'Price'],
    samples: ['Emma', '8.99'],
    mapping: {title: 0, priceMinor: 1},
    updatesExisting: true,
    allowsMissingPrice: false,
    rowCount: 1,
    createCount: 0,
    updateCount: 0,
    unchangedCount: 0,
    refusedCount: 0,
    noticeCount: 0,
    writtenCount: 0,
    ...fields,
  };
}

async function openImport(jobs, rows = []) {
  const server = new FakeServer();
  server.setResponse('GET /titles', buildPage([]));
  server.setResponse('GET /imports', buildPage(jobs));
  server.setResponse('GET /imports/job-1/rows', buildPage(rows));
  const app = await renderSignedInApp({server});
  await openSection('Inventory');
  await pressButton('Import a file');
  return app;
}

describe('Import titles', () => {
  it('is not offered to a bookseller', async () => {
    const server = new FakeServer();
    server.setResponse('GET /titles', buildPage([]));
    await renderSignedInApp({server, staff: buildStaff({role: 'bookseller'})});

    await openSection('Inventory');

    await screen.findByText('Add your first book');
    expect(screen.queryByRole('button', {name: /^Import/})).toBeNull();
  });

  it('refuses an oversized file without uploading it', async () => {
    const {server, services} = await openImport([]);
    services.files.pickFile.mockResolvedValue({name: 'huge.csv', size: 200_000_000, formDataPart: ''});

    await pressButton('Choose a file');

    expect(await screen.findByText(/larger than 100 MB/)).toBeOnTheScreen();
    expect(server.getBodies('POST /imports')).toEqual([]);
  });

  it('warns when the file has no price column', async () => {
    await openImport([buildImportJob({mapping: {title: 0}})]);

    expect(await screen.findByText(/No price column was found/)).toBeOnTheScreen();
  });

  it('shows what changes on an existing title', async () => {
    const changes = [{field: 'priceMinor', from: 799, to: 899}];

    await openImport(
      [buildImportJob({status: 'previewed', updateCount: 1})],
      [{rowNumber: 2, outcome: 'update', record: {title: 'Emma'}, changes, problems: []}],
    );

    expect(await screen.findByText('Price: £7.99 → £8.99')).toBeOnTheScreen();
  });

  it('shows the progress of an import that is already running', async () => {
    await openImport([buildImportJob({status: 'importing', createCount: 28000, writtenCount: 7000})]);

    expect(await screen.findByText('7,000 of 28,000 titles')).toBeOnTheScreen();
  });
});

describe('Add title', () => {
  it("fills blank fields from the ISBN's reference record and keeps typed ones", async () => {
    const server = new FakeServer();
    server.setResponse('GET /reference-titles/9780306406157', {
      referenceTitle: {
        isbn: '9780306406157',
        title: 'Emma',
        author: 'Jane Austen',
        publisher: 'Quay Press',
        format: 'hardback',
        description: '',
        priceMinor: 1499,
        priceExcludesTax: false,
        taxRatePct: 0,
      },
    });
    await renderSignedInApp({server});
    await pressButton('Add title');
    await fillField('Price (GBP)', '12.00');

    await fillField('ISBN', '0306406152');

    expect(await screen.findByDisplayValue('Jane Austen')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price (GBP)')).toHaveDisplayValue('12.00');
  });
});
