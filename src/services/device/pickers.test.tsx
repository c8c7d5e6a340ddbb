import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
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

function turn(mode, value, hours) {
  const onChange = jest.fn();
  render(
    <devicePickers.PickerTrigger
      {...{ mode, value, onChange, PickerSheet }}
      label="Start"
      scheme="light"
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  const wheel = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(
    wheel,
    'valueChange',
    {},
    new Date(+wheel.props.value + hours * 3_600_000),
  );
  return onChange;
}

test.each([
  ['date', '2027-03-27', 24, '2027-03-28'],
  ['time', '23:30', 2, '01:30'],
])(
  'on iOS the %s %s, turned %d hours on, is %s',
  (mode, value, hours, picked) => {
    const onChange = turn(mode, value, hours);
    fireEvent.press(screen.getByText('Done'));
    expect(onChange.mock.calls).toEqual([[picked]]);
  },
);

test('closing the picker changes nothing', () => {
  const onChange = turn('time', '07:00', 1);
  fireEvent.press(screen.getByText('Close'));
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByText('Done')).toBeNull();
});
