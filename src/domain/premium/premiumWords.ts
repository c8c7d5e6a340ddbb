import type { ClockStyle } from '../../types/conventions';
import type { Day } from '../../types/days';
import type { Preview } from '../../types/premium';
import { dayAndTime } from '../alarms/alarmWords';
import { dayAt } from '../days';
import { distanceInWords } from '../dayWords';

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
  const end = dayAndTime(preview.endsAt, clock, today);
  return preview.stage === 'running'
    ? {
        title: `Your preview ends ${distanceInWords(dayAt(preview.endsAt), today)}`,
        detail: `Automatic alarms stop on ${end}. You won’t be charged.`,
      }
    : {
        title: 'Your preview has ended',
        detail: `Automatic alarms stopped on ${end}. Your alarm plans are kept.`,
      };
}
