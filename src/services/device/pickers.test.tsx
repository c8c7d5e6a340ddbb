import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { devicePickers } from './pickers';

function PickerSheet({ onDone, onClose, children }) {
  return (
    <>
      {children}
      <Text onPress={onDone}>Done</Text>
      <Text onPress={onClose}>Close</Text>
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

const later = (moment, hours) => new Date(+moment + hours * 3_600_000);

function open(mode, value) {
  const onChange = jest.fn();
  render(
    <devicePickers.PickerTrigger
      {...{ mode, value, onChange, PickerSheet }}
      label="Start"
      scheme="light"
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

function turn(mode, value, hours) {
  const onChange = open(mode, value);
  const wheel = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(wheel, 'valueChange', {}, later(wheel.props.value, hours));
  return onChange;
}

describe.each([
  ['date', '2027-03-27', 24, '2027-03-28'],
  ['time', '23:30', 2, '01:30'],
])('the %s %s, turned %d hours on, is %s', (mode, value, hours, picked) => {
  test('on iOS', () => {
    const onChange = turn(mode, value, hours);
    fireEvent.press(screen.getByText('Done'));
    expect(onChange.mock.calls).toEqual([[picked]]);
  });

  test('on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(dialog =>
        dialog.onValueChange({}, later(dialog.value, hours)),
      );
    expect(open(mode, value).mock.calls).toEqual([[picked]]);
  });
});

test('closing the picker changes nothing', () => {
  const onChange = turn('time', '07:00', 1);
  fireEvent.press(screen.getByText('Close'));
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByText('Done')).toBeNull();
});
