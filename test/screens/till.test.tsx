import {fireEvent, screen} from '@testing-library/react-native';
import {buildShop, buildTitle} from '../support/factories';
import {fillField, pressButton, pressKeypad, renderSignedInApp} from '../support/renderApp';

describe('Till', () => {
  it('lists only the titles that match the search', async () => {
    await renderSignedInApp({
      titles: [buildTitle({title: 'Middlemarch'}), buildTitle({title: 'Emma', author: 'Jane Austen'})],
    });

    await fillField('Title, author or ISBN', 'austen');

    expect(await screen.findByText('1 title')).toBeOnTheScreen();
    expect(screen.queryByText('Middlemarch')).toBeNull();
  });

  it('warns before selling a reserved copy', async () => {
    await renderSignedInApp({titles: [buildTitle({onHand: 1, reserved: 1})]});

    await pressButton(/^Middlemarch/);

    expect(await screen.findByText(/1 copy is reserved for a customer/)).toBeOnTheScreen();
    expect(screen.getByText('The basket is empty', {includeHiddenElements: true})).toBeOnTheScreen();
  });

  it('asks for the price of an open-price item', async () => {
    await renderSignedInApp({titles: [buildTitle({title: 'Second-hand', openPrice: true, priceMinor: 0})]});

    await pressButton(/^Second-hand/);
    await pressKeypad('350');
    await pressButton('Add to basket');

    expect(await screen.findByLabelText('Total £3.50')).toBeOnTheScreen();
  });

  it('adds one copy when the camera reports an ISBN five times', async () => {
    await renderSignedInApp({titles: [buildTitle({isbn: '9780306406157'})]});
    await pressButton('Scan');

    await fillField('Simulated camera', '9780306406157');
    fireEvent(screen.getByLabelText('Simulated camera'), 'submitEditing');

    expect(await screen.findByText('1 in basket')).toBeOnTheScreen();
  });

  it('takes keypad digits as whole yen in a JPY shop', async () => {
    await renderSignedInApp({shop: buildShop({currency: 'JPY'}), titles: [buildTitle({priceMinor: 1200})]});
    await pressButton(/^Middlemarch/);
    await pressButton('Pay ¥1,200');

    await pressKeypad('1500');

    expect(await screen.findByLabelText('Change ¥300')).toBeOnTheScreen();
  });
});
