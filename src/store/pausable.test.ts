import { configureStore } from '@reduxjs/toolkit';
import { pausable } from './pausable';

test('a paused view keeps its state and is silent, then catches up', () => {
  const store = configureStore({
    reducer: (count = 0, { type }) => (type === 'add' ? count + 1 : count),
  });
  const view = pausable(store);
  const heard = jest.fn(() => view.getState());
  const unsubscribe = view.subscribe(heard);
  const add = () => view.dispatch({ type: 'add' });

  add();
  const resume = view.pause();
  add();
  add();
  expect([view.getState(), store.getState()]).toEqual([1, 3]);
  resume();
  unsubscribe();
  add();
  expect(heard.mock.results.map(({ value }) => value)).toEqual([1, 3]);
});
