import {waitFor} from '@testing-library/react-native';
import {openSection, pressButton, renderSignedInApp} from '../support/renderApp';

describe('Exporting sales on 15 March 2026', () => {
  it.each([
    ['Last month', {from: '2026-02-01', to: '2026-02-28'}],
    ['All time', {}],
  ])('requests "%s" as %j', async (periodLabel, expectedQuery) => {
    jest.setSystemTime(new Date('2026-03-15T12:00:00Z'));
    const {server} = await renderSignedInApp();
    const findExportRequest = () => server.requests.find(request => request.route === 'GET /exports/sales');
    await openSection('Settings');
    await pressButton(/^Import and export/);
    await pressButton(/^Sales/);

    await pressButton(periodLabel);
    await pressButton('Share CSV file');

    await waitFor(() => expect(Object.fromEntries(findExportRequest().query)).toEqual(expectedQuery));
  });
});
