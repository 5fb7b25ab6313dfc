import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DateTimeInputProps } from '../../types/adapters';
import { AndroidDateTimeDialog } from '../dateTime/AndroidDateTimeDialog';
import { IosDateTimeSheet } from '../dateTime/IosDateTimeSheet';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_VALUE = new Date('2027-01-07T04:30:00Z');
const PICKER_PROPS = {
  mode: 'date',
  value: new Date('2027-01-08T06:00:00Z'),
  maximumDate: new Date('2027-01-08T08:00:00Z'),
  timeZoneName: 'Africa/Johannesburg',
} as const;
const props: DateTimeInputProps = { ...PICKER_PROPS, onConfirm: jest.fn(), onCancel: jest.fn() };

beforeEach(() => jest.clearAllMocks());

describe('the Android dialog', () => {
  function openDialog() {
    render(<AndroidDateTimeDialog {...props} />);
    return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
  }

  it('opens in the given time zone', () => {
    expect(openDialog()).toMatchObject(PICKER_PROPS);
  });

  it('stays open across renders and confirms to the latest callback', () => {
    const dialog = openDialog();
    const onConfirm = jest.fn();
    screen.rerender(<AndroidDateTimeDialog {...props} onConfirm={onConfirm} />);

    dialog.onValueChange({}, PICKED_VALUE);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith(PICKED_VALUE);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    openDialog()[callbackName](new Error('No activity'));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes without a callback when unmounted', () => {
    const dialog = openDialog();

    screen.unmount();
    dialog.onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('the iOS sheet', () => {
  function changeValue() {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_VALUE);
  }

  beforeEach(() => {
    render(<IosDateTimeSheet {...props} />);
  });

  it('shows a dark picker in the given time zone', () => {
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      ...PICKER_PROPS,
      themeVariant: 'dark',
    });
  });

  it('confirms a change only on Done', () => {
    changeValue();
    expect(props.onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_VALUE);
  });

  it('discards a change on Cancel', () => {
    changeValue();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
