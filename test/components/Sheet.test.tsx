import {render, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {Sheet} from '../../src/components/Sheet';

const METRICS = {frame: {x: 0, y: 0, width: 750, height: 1334}, insets: {top: 0, right: 0, bottom: 0, left: 0}};

function Wrapper({children}: {children: ReactNode}) {
  return <SafeAreaProvider initialMetrics={METRICS}>{children}</SafeAreaProvider>;
}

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
      {wrapper: Wrapper},
    );

    expect(countContainers()).toEqual({modalCount: 1, overlayCount: 1});
  });

  it('uses one Modal for two sibling sheets', () => {
    render(
      <>
        <Sheet title="First" />
        <Sheet title="Second" />
      </>,
      {wrapper: Wrapper},
    );

    expect(countContainers()).toEqual({modalCount: 1, overlayCount: 1});
  });

  it('presents no Modal while the replaced sheet is being dismissed', () => {
    render(<Sheet key="first" title="First" />, {wrapper: Wrapper});

    screen.rerender(<Sheet key="second" title="Second" />);

    expect(countContainers()).toEqual({modalCount: 0, overlayCount: 1});
  });
});
