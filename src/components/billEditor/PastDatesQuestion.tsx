import { memo } from 'react';
import { keepDaysWhole, shortDay } from '../../domain/dayWords';
import type { Day } from '../../types/days';
import ChoiceSheet, { type Choice } from '../common/ChoiceSheet';

interface Props {
  /** At least one, oldest first. */
  dates: readonly Day[];
  today: Day;
  /** With no day, none of them is paid. */
  onAnswer(paidBefore?: Day): void;
  onClose(): void;
}

function PastDatesQuestion({ dates, today, onAnswer, onClose }: Props) {
  const latest = dates[dates.length - 1]!;
  const latestInWords = keepDaysWhole(shortDay(latest, today));
  const answer = (label: string, detail: string, paidBefore?: Day): Choice => ({
    label,
    detail,
    onPress: () => onAnswer(paidBefore),
  });
  const question =
    dates.length === 1
      ? {
          title: 'Is it already paid?',
          message: `This bill was due on ${latestInWords}.`,
          choices: [
            answer('Yes, already paid', 'Nothing will be overdue', today),
            answer('No, still to pay', 'It will show as overdue'),
          ],
        }
      : {
          title: 'Are the earlier ones paid?',
          message: `This bill has been due ${dates.length} times, most recently on ${latestInWords}.`,
          choices: [
            answer('Yes, all paid', 'Nothing will be overdue', today),
            answer(
              'All but the latest',
              `${latestInWords} will show as overdue`,
              latest,
            ),
            answer(
              'No, still to pay',
              `All ${dates.length} will show as overdue`,
            ),
          ],
        };
  return <ChoiceSheet {...question} onClose={onClose} />;
}

export default memo(PastDatesQuestion);
