import {
  answersFor,
  payAnswersSchema,
  scheduleFrom,
  type PayAnswers,
} from '../domain/paydays/payAnswers';
import { useAppDispatch, useAppSelector } from './store';
import { useForm } from './useForm';
import { selectPaySchedule } from '../store/selectors/pay';
import { selectToday } from '../store/selectors/surroundings';
import { savePaySchedule } from '../store/thunks/pay';

/** The pay questions, opened on the saved schedule. `saveThen` gives Save's handler. */
export function usePayForm() {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const stored = useAppSelector(selectPaySchedule);
  const form = useForm(payAnswersSchema, (): PayAnswers =>
    answersFor(stored, today),
  );
  const schedule = scheduleFrom(form.values, today);
  const saveThen = (onSaved: () => void) =>
    form.submit(() => {
      if (schedule) {
        dispatch(savePaySchedule(schedule));
        onSaved();
      }
    });
  return { ...form, today, schedule, saveThen };
}

export type PayForm = ReturnType<typeof usePayForm>;
