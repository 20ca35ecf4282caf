import {screen, within} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import palettes from '../../src/theme/colors.json';
import {fillField, openSection, pressButton, pressElement, renderSignedInApp} from '../support/renderApp';

async function openSettingsPage(name) {
  await renderSignedInApp();
  await openSection('Settings');
  await pressButton(name);
}

describe('Shop settings', () => {
  it('says beside Save that a field is invalid', async () => {
    await openSettingsPage(/^Shop/);
    await fillField('Refund limit (GBP)', 'fifty');

    await pressButton('Save');

    expect(await screen.findByText('Check the fields marked in red.')).toBeOnTheScreen();
  });

  it('lists the current currency first', async () => {
    await openSettingsPage(/^Shop/);

    await pressButton(/^Currency/);

    expect(within(screen.UNSAFE_getAllByType(FlatList).at(-1)).getAllByRole('button')[0]).toHaveTextContent(/^GBP/);
  });
});

describe('Appearance', () => {
  it('applies the chosen theme', async () => {
    await openSettingsPage(/^Appearance/);

    await pressElement(screen.getByRole('radio', {name: 'Dark'}));

    expect(screen.getByRole('heading', {name: 'Appearance'})).toHaveStyle({color: palettes.dark.text});
  });
});
