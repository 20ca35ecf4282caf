import {fireEvent, screen} from '@testing-library/react-native';
import * as titleRowModule from '../../src/components/TitleRow';
import {buildTitle} from '../support/factories';
import {renderSignedInApp} from '../support/renderApp';

it('does not render the result list again for a scan', async () => {
  const titleRowSpy = jest.spyOn(titleRowModule, 'TitleRow');
  await renderSignedInApp({titles: [buildTitle({isbn: '9780306406157', priceMinor: 1000})]});
  await screen.findByText('Middlemarch');
  const renderCount = titleRowSpy.mock.calls.length;

  fireEvent(screen.getByTestId('hardware-scanner'), 'submitEditing', {nativeEvent: {text: '9780306406157'}});
  await screen.findByLabelText('Total £10.00');

  expect(renderCount).toBeGreaterThan(0);
  expect(titleRowSpy).toHaveBeenCalledTimes(renderCount);
});
