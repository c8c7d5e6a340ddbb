import { act, renderHook } from '@testing-library/react-native';
import * as v from 'valibot';
import { nameField } from '../types/records/fields';
import { useForm } from './useForm';

const schema = v.pipe(
  v.object({
    name: nameField('Enter a name'),
    from: v.number(),
    to: v.number(),
  }),
  v.forward(
    v.partialCheck(
      [['from'], ['to']],
      ({ from, to }) => from <= to,
      'Ends too soon',
    ),
    ['to'],
  ),
);

function aForm(values) {
  const { result } = renderHook(() =>
    useForm(schema, { name: 'Ward A', from: 1, to: 2, ...values }),
  );
  return {
    now: () => result.current,
    set: (key, value) => act(() => result.current.field(key).onChange(value)),
    press: save => act(() => result.current.submit(save)()),
  };
}

test('a double tap saves the tidied values once', () => {
  const form = aForm({ name: ' ICU ' });
  const save = jest.fn();
  form.press(save);
  form.press(save);
  expect(save.mock.calls).toEqual([[{ name: 'ICU', from: 1, to: 2 }]]);
});

test('errors wait for Save, and typing clears only that field’s', () => {
  const form = aForm({ name: '', to: 0 });
  const save = jest.fn();
  expect(form.now().errors).toEqual({});
  form.press(save);
  expect(save).not.toHaveBeenCalled();
  expect(form.now().errors).toEqual({
    name: 'Enter a name',
    to: 'Ends too soon',
  });
  form.set('name', ' ');
  expect(form.now().errors).toEqual({ to: 'Ends too soon' });
});

test('an error goes when another field mends it', () => {
  const form = aForm({ to: 0 });
  form.press(jest.fn());
  form.set('from', 0);
  expect(form.now().errors).toEqual({});
});

test.each([
  ['refused', { name: 'That name is taken' }, { name: 'That name is taken' }],
  ['put off by a question', false, {}],
])('a save that was %s can be tried again', (_, outcome, shown) => {
  const form = aForm();
  const save = jest.fn(() => outcome);
  form.press(save);
  expect(form.now().errors).toEqual(shown);
  form.press(save);
  expect(save).toHaveBeenCalledTimes(2);
});

test('a form that is changed back is no longer changed', () => {
  const form = aForm({ dates: ['2027-03-10'] });
  form.set('dates', []);
  expect(form.now().dirty).toBe(true);
  form.set('dates', ['2027-03-10']);
  expect(form.now().dirty).toBe(false);
});
