import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {ScrollingRow} from '../../src/components/ScrollingRow';

const ROW_WIDTH = 360;

function renderRow(contentWidth) {
  render(<ScrollingRow>{null}</ScrollingRow>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {width: ROW_WIDTH}}});
  fireEvent(scrollView, 'contentSizeChange', contentWidth, 44);
  return scrollView;
}

describe('ScrollingRow', () => {
  it('has no arrow when its content fits', () => {
    renderRow(ROW_WIDTH);

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('has a forward arrow when its content overflows', () => {
    renderRow(600);

    expect(screen.getByRole('button', {name: 'Show more choices'})).toBeOnTheScreen();
  });

  it('has a backward arrow at the end of its content', () => {
    const scrollView = renderRow(600);

    fireEvent.scroll(scrollView, {
      nativeEvent: {contentOffset: {x: 240}, contentSize: {width: 600}, layoutMeasurement: {width: ROW_WIDTH}},
    });

    expect(screen.getByRole('button', {name: 'Show the first choices'})).toBeOnTheScreen();
  });
});
