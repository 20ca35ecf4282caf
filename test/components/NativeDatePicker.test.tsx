import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeDatePicker} from '../../src/platform/native/NativeDatePicker';
import {pressButton, SafeAreaWrapper} from '../support/renderApp';

const LATE_EVENING = new Date(2026, 2, 20, 23, 30);

function renderPicker() {
  const props = {title: 'From', value: '2026-03-14', onChange: jest.fn(), onCancel: jest.fn()};
  render(<NativeDatePicker {...props} />, {wrapper: SafeAreaWrapper});
  return props;
}

afterEach(() => jest.restoreAllMocks());

describe('NativeDatePicker on iOS', () => {
  function selectDate(date) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  }

  it('reports no date while the calendar changes', () => {
    const {onChange} = renderPicker();

    selectDate(LATE_EVENING);

    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports the local date when Done is pressed', async () => {
    const {onChange} = renderPicker();
    selectDate(LATE_EVENING);

    await pressButton('Done');

    expect(onChange).toHaveBeenCalledWith('2026-03-20');
  });
});

describe('NativeDatePicker on Android', () => {
  let openDialog;
  let dismissDialog;
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  });
  afterEach(() => screen.unmount());

  it('opens the dialog on local midnight of the value', () => {
    renderPicker();

    expect(openDialog).toHaveBeenCalledWith(expect.objectContaining({value: new Date(2026, 2, 14)}));
  });

  it('does not reopen the dialog when its callbacks change', () => {
    const props = renderPicker();

    screen.rerender(<NativeDatePicker {...props} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('reports the local date that the dialog returns', () => {
    const {onChange} = renderPicker();

    openDialog.mock.lastCall[0].onValueChange({}, LATE_EVENING);

    expect(onChange).toHaveBeenCalledWith('2026-03-20');
  });

  it('cancels when the dialog is dismissed', () => {
    const {onCancel} = renderPicker();

    openDialog.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  it('closes the dialog when it unmounts', () => {
    renderPicker();

    screen.rerender(<></>);

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
});
