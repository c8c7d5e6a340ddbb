import { foregrounded } from './surroundings';
import { toastSlice } from './toast';

const onReturn = toast => toastSlice.reducer(toast, foregrounded());

test('coming back to the app ends an Undo, and keeps a plain message', () => {
  expect(onReturn({ message: 'Ward A deleted', reversal: [] })).toBeNull();
  expect(onReturn({ message: 'Signed out' })).toEqual({
    message: 'Signed out',
  });
});
