import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { keepDaysWhole, shortDay } from '../../domain/dayWords';
import type { Day } from '../../types/days';
import ChoiceSheet, { type Choice } from '../common/ChoiceSheet';

const LOOKS = {
  all: { icon: CircleCheck, tone: TONES.green },
  most: { icon: ListChecks, tone: TONES.amber },
  none: { icon: CircleAlert, tone: TONES.overdue },
};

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
  const answer = (
    extent: keyof typeof LOOKS,
    label: string,
    detail: string,
  ): Choice => ({
    ...LOOKS[extent],
    label,
    detail,
    onPress: () =>
      onAnswer({ all: today, most: latest, none: undefined }[extent]),
  });
  const question =
    dates.length === 1
      ? {
          title: 'Is it already paid?',
          message: `This bill was due on ${latestInWords}.`,
          choices: [
            answer('all', 'Yes, already paid', 'Nothing will be overdue'),
            answer('none', 'No, still to pay', 'It will show as overdue'),
          ],
        }
      : {
          title: 'Are the earlier ones paid?',
          message: `This bill has been due ${dates.length} times, most recently on ${latestInWords}.`,
          choices: [
            answer('all', 'Yes, all paid', 'Nothing will be overdue'),
            answer(
              'most',
              'All but the latest',
              `${latestInWords} will show as overdue`,
            ),
            answer(
              'none',
              'No, still to pay',
              `All ${dates.length} will show as overdue`,
            ),
          ],
        };
  return <ChoiceSheet {...question} onClose={onClose} />;
}

export default memo(PastDatesQuestion);
