import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import * as v from 'valibot';
import { readDays } from '../../domain/counts';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { toastSlice } from '../../store/slices/toast';
import { nameField } from '../../types/records/fields';
import FormScreen from './FormScreen';
import SelectField from './SelectField';
import Stepper from './Stepper';
import SwitchRow from './SwitchRow';
import TextField from './TextField';

jest.useFakeTimers();

const Routes = createNativeStackNavigator();
const schema = v.looseObject({ name: nameField('Enter a name') });
const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const ROTAS = [
  { value: null, label: 'My rota' },
  { value: 'partner', label: 'Partner' },
];
const Blank = () => null;

function Editor({ save }) {
  const form = useForm(schema, { name: '', days: 2, rota: null, paid: false });
  const guard = useLeaveGuard(form.dirty);
  return (
    <FormScreen
      title="New duty"
      guard={guard}
      saveLabel="Save"
      onSave={form.submit(values => {
        save(values);
        guard.leave();
      })}
    >
      <TextField label="Name" {...form.field('name')} />
      <Stepper
        label="Days"
        read={readDays}
        min={2}
        max={56}
        {...form.field('days')}
      />
      <SelectField label="Rota" options={ROTAS} {...form.field('rota')} />
      <SwitchRow label="Paid" {...form.field('paid')} />
    </FormScreen>
  );
}

function showEditor() {
  const save = jest.fn();
  const router = createNavigationContainerRef();
  const routes = ['First', 'Second', 'Editor'].map(name => ({ name }));
  const toast = configureStore({
    reducer: toastSlice.reducer,
    preloadedState: { message: 'Ward A added', reversal: [] },
  });
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <NavigationContainer ref={router} initialState={{ routes }}>
        <Routes.Navigator screenOptions={{ headerShown: false }}>
          <Routes.Screen name="First" component={Blank} />
          <Routes.Screen name="Second" component={Blank} />
          <Routes.Screen name="Editor">
            {() => <Editor save={save} />}
          </Routes.Screen>
        </Routes.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>,
    { wrapper: props => <Provider store={toast} {...props} /> },
  );
  return { save, toast, where: () => router.getCurrentRoute().name };
}

const tap = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

test('a double tap on Save saves once and goes back one screen, unasked', () => {
  const { save, where } = showEditor();
  type('Name', 'ICU');
  tap('Increase Days');
  tap('Paid', 'switch');
  tap('Rota, My rota');
  tap('Partner', 'radio');
  const button = screen.getByRole('button', { name: 'Save' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save.mock.calls).toEqual([
    [{ name: 'ICU', days: 3, rota: 'partner', paid: true }],
  ]);
  expect(where()).toBe('Second');
});

test('a refusal is shown beside its field', () => {
  const { where } = showEditor();
  tap('Save');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(where()).toBe('Editor');
});

test('an untouched form closes at once', () => {
  const { where } = showEditor();
  tap('Close');
  expect(where()).toBe('Second');
});

test('leaving a changed form asks first', () => {
  const { save, where } = showEditor();
  type('Name', 'ICU');
  tap('Close');
  tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('ICU');
  tap('Close');
  tap('Discard');
  expect(where()).toBe('Second');
  expect(save).not.toHaveBeenCalled();
});

const LIMITS = 'Use a whole number from 2 to 56';

test('a stepper keeps to its limits and says what they are', () => {
  showEditor();
  expect(screen.getByRole('button', { name: 'Decrease Days' })).toBeDisabled();
  type('Days', '1');
  type('Days', '14');
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('14');
  type('Days', '140');
  expect(screen.getByText(LIMITS)).toBeOnTheScreen();
});

test.each([
  [['5', '5:', '5:30']],
  [['5', '5.', '5.5']],
  [['45', '4', '']],
  [['14', '140']],
  [['1']],
])(
  'a stepper keeps %j in view, and Save is refused until it is mended',
  keys => {
    const { save } = showEditor();
    type('Name', 'ICU');
    fireEvent(screen.getByLabelText('Days'), 'focus');
    keys.forEach(text => type('Days', text));
    tap('Save');
    expect(screen.getByText(LIMITS)).toBeOnTheScreen();
    fireEvent(screen.getByLabelText('Days'), 'blur');
    tap('Save');
    expect(screen.getByLabelText('Days')).toHaveDisplayValue(keys.at(-1));
    expect(save).not.toHaveBeenCalled();

    tap('Increase Days');
    tap('Save');
    expect(save.mock.calls[0][0].days).toBe(3);
  },
);

test('a stepper can be emptied and given a number with its unit', () => {
  const { save } = showEditor();
  type('Name', 'ICU');
  fireEvent(screen.getByLabelText('Days'), 'focus');
  type('Days', '');
  expect(screen.queryByText(LIMITS)).toBeNull();
  type('Days', '21 days');
  fireEvent(screen.getByLabelText('Days'), 'blur');
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('21');
  tap('Save');
  expect(save.mock.calls[0][0].days).toBe(21);
});

test('the last change’s Undo does not follow into a form', () => {
  expect(showEditor().toast.getState()).toBeNull();
});
