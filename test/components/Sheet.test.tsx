import {render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {Sheet} from '../../src/components/Sheet';
import {SafeAreaWrapper} from '../support/renderApp';

function countContainers() {
  return {
    modalCount: screen.UNSAFE_queryAllByType(Modal).length,
    overlayCount: screen.UNSAFE_queryAllByType(FullWindowOverlay).length,
  };
}

describe('Sheet on iOS', () => {
  beforeAll(() => jest.useFakeTimers());
  // Ends the dismissal of the previous test's sheets.
  beforeEach(() => jest.advanceTimersByTime(1000));

  it('uses one Modal for a sheet and the sheet inside it', () => {
    render(
      <Sheet title="Outer">
        <Sheet title="Inner" />
      </Sheet>,
      {wrapper: SafeAreaWrapper},
    );

    expect(countContainers()).toEqual({modalCount: 1, overlayCount: 1});
  });

  it('uses one Modal for two sibling sheets', () => {
    render(
      <>
        <Sheet title="First" />
        <Sheet title="Second" />
      </>,
      {wrapper: SafeAreaWrapper},
    );

    expect(countContainers()).toEqual({modalCount: 1, overlayCount: 1});
  });

  it('presents no Modal while the replaced sheet is being dismissed', () => {
    render(<Sheet key="first" title="First" />, {wrapper: SafeAreaWrapper});

    screen.rerender(<Sheet key="second" title="Second" />);

    expect(countContainers()).toEqual({modalCount: 0, overlayCount: 1});
  });
});
