import {screen} from '@testing-library/react-native';
import postcss from 'postcss';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import tailwindcss from 'tailwindcss';
import palettes from '../../src/theme/colors.json';
import {buildTitle} from '../support/factories';
import {pressButton, renderSignedInApp} from '../support/renderApp';

/** Compiles the app's classes as Metro does for a device. Other tests run without styles. */
async function compileNativeCss(): Promise<string> {
  process.env.NATIVEWIND_OS = 'ios';
  const config = jest.requireActual('../../tailwind.config.js');
  const {css} = await postcss([tailwindcss(config)]).process('@tailwind utilities;', {from: undefined});
  return css;
}

describe('NativeWind on a device', () => {
  beforeEach(async () => {
    setupAllComponents();
    registerCSS(await compileNativeCss(), {inlineRem: 16});
  });

  it('resolves theme colours inside a sheet', async () => {
    await renderSignedInApp({titles: [buildTitle({title: 'Second-hand', openPrice: true, priceMinor: 0})]});

    await pressButton(/^Second-hand/);

    expect(screen.getByRole('button', {name: 'Add to basket'})).toHaveStyle({
      backgroundColor: palettes.light.primary,
      minHeight: 48,
    });
  });

  it('merges the classes and the style of a Text', async () => {
    await renderSignedInApp();

    expect(screen.getByRole('heading', {name: 'Till'})).toHaveStyle({
      color: palettes.light.text,
      fontFamily: 'Inter-Bold',
      fontSize: 24,
      lineHeight: 30,
    });
  });
});
