export const HELP_TOPICS = [
  'shifts',
  'patterns',
  'people',
  'paydays',
  'savings',
  'alarms',
  'sync',
  'backup',
] as const;

export type HelpTopic = (typeof HELP_TOPICS)[number];

export interface Guide {
  title: string;
  summary: string;
  steps: string[];
  answers: { question: string; answer: string }[];
}
