import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { Preview } from '../../types/premium';
import { dayAt, timeAt } from '../days';
import { clockTime, distanceInWords, shortDay } from '../dayWords';

export function previewInWords(
  preview: Preview,
  today: Day,
  clock: ClockStyle,
): { title: string; detail: string } {
  if (preview.stage === 'unused') {
    return {
      title: 'Try alarms free for 7 days',
      detail:
        'The preview starts with your first automatic alarm and ends by itself, with no charge.',
    };
  }
  const lastDay = dayAt(preview.endsAt);
  const end = `${shortDay(lastDay, today)} at ${clockTime(timeAt(preview.endsAt), clock)}`;
  return preview.stage === 'running'
    ? {
        title: `Your preview ends ${distanceInWords(lastDay, today)}`,
        detail: `Automatic alarms stop on ${end}. You won’t be charged.`,
      }
    : {
        title: 'Your preview has ended',
        detail: `Automatic alarms stopped on ${end}. Your alarm plans are kept.`,
      };
}
