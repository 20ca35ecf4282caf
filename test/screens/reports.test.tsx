import {screen, waitFor} from '@testing-library/react-native';
import {Button} from '../../src/components/Button';
import {buildPage, buildShop} from '../support/factories';
import {openSection, pressButton, renderSignedInApp} from '../support/renderApp';

async function openReports({currency = 'GBP', takings = [], titles = []}) {
  const {server, services} = await renderSignedInApp({shop: buildShop({currency})});
  server.setResponse('GET /reports/takings', ({query}) => ({
    items: takings.map(row => ({date: query.get('to'), ...row})),
    accountPayments: [],
  }));
  server.setResponse('GET /reports/titles', buildPage(titles));
  await openSection('Reports');
  return services;
}

async function exportCsvLines({files}) {
  await pressButton('Export CSV');
  await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
  return Buffer.from(files.shareFile.mock.calls[0][0].bytes).toString().split('\r\n');
}

describe('Reports', () => {
  it('totals the takings of all tenders', async () => {
    await openReports({
      takings: [
        {tender: 'card', amount: 1500},
        {tender: 'cash', amount: 3200},
      ],
    });

    expect(await screen.findByLabelText('Takings £47.00')).toBeOnTheScreen();
  });

  it('marks a figure whose request failed', async () => {
    const {server} = await renderSignedInApp();
    server.setResponse('GET /reports/takings', {items: [], accountPayments: []});
    server.setResponse('GET /reports/stock-value', {statusCode: 500, code: 'INTERNAL_ERROR', message: ''});

    await openSection('Reports');

    expect(await screen.findByLabelText('Stock at cost Not loaded')).toBeOnTheScreen();
  });

  it('says so when the dates have no sales', async () => {
    await openReports({});

    expect(await screen.findByText('No sales on these dates')).toBeOnTheScreen();
  });

  it.each([
    ['JPY', 1500, ',0,1500,0,0,1500,0'],
    ['JOD', 4250, ',0.000,4.250,0.000,0.000,4.250,0.000'],
    ['GBP', -907, ',0.00,-9.07,0.00,0.00,-9.07,0.00'],
  ])('exports %s %i with the decimals of its currency', async (currency, amount, expectedCells) => {
    const services = await openReports({currency, takings: [{tender: 'cash', amount}]});

    const [, row] = await exportCsvLines(services);

    expect(row.slice('YYYY-MM-DD'.length)).toBe(expectedCells);
  });

  it('exports a title that looks like a formula as text', async () => {
    const services = await openReports({
      titles: [{id: '1', isbn: null, title: '=1+1', author: 'Brontë', coverId: null, qty: 2, revenue: 1800}],
    });
    await pressButton('Top titles');

    const [, row] = await exportCsvLines(services);

    expect(row).toBe(`"'=1+1",Brontë,,2,18.00`);
  });
});

describe('Report dates', () => {
  /** Picks `date` in the field `label`, and returns the range of the takings request that follows. */
  async function pickDate(label, date) {
    const DatePicker = ({onChange}) => <Button label="Pick" onPress={() => onChange(date)} />;
    const {server} = await renderSignedInApp({DatePicker});
    const ranges = [];
    await openSection('Reports');
    await pressButton(/ – /);
    await pressButton(new RegExp(`^${label}\\b`));
    await pressButton('Pick');
    server.setResponse('GET /reports/takings', ({query}) => {
      ranges.push(Object.fromEntries(query));
      return {items: [], accountPayments: []};
    });
    await pressButton('Show these dates');
    await waitFor(() => expect(ranges).not.toEqual([]));
    return ranges[0];
  }

  it('requests the takings from the picked date', async () => {
    expect(await pickDate('From', '2020-03-14')).toMatchObject({from: '2020-03-14'});
  });

  it('moves From back to a To date that precedes it', async () => {
    expect(await pickDate('To', '2020-03-14')).toEqual({from: '2020-03-14', to: '2020-03-14'});
  });

  it('moves To forward to a From date that follows it', async () => {
    expect(await pickDate('From', '2099-03-14')).toEqual({from: '2099-03-14', to: '2099-03-14'});
  });
});
