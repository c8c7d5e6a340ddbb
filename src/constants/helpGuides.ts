import type { Guide, HelpTopic } from '../types/help';

export const GUIDES: Record<HelpTopic, Guide> = {
  shifts: {
    title: 'Shifts',
    summary: 'Enter one shift, or a whole rota',
    steps: [
      'Tap the purple plus, then Add shift. Give it a name, a type and its times.',
      'Use Assign to dates to put the same shift on several days.',
      'For a whole rota, tap Fill in on the calendar. Pick a duty, tap or drag across its dates, and save.',
      'To change or delete a shift, tap its day, then the shift.',
    ],
    answers: [
      {
        question: 'How do I enter a night?',
        answer:
          'Enter it on the day it starts. A finish earlier than the start means the next morning.',
      },
      {
        question: 'And a 24- or 48-hour duty?',
        answer:
          'Use the same start and finish, then choose Next day or Two days later.',
      },
      {
        question: 'What about leave?',
        answer:
          'Choose the type Off, and let it replace any shifts on its dates. It needs no times, counts as free and never rings an alarm.',
      },
    ],
  },
  patterns: {
    title: 'Patterns',
    summary: 'Set up a rota that repeats',
    steps: [
      'Start a new shift and tap Repeat.',
      'Choose a preset such as 4 on 4 off, or mark your own duties on a cycle of up to 56 days.',
      'Say which day of the cycle your start date is, and check the preview against your rota.',
      'Save. The pattern runs on until you give it an end date.',
    ],
    answers: [
      {
        question: 'I swapped one shift. What now?',
        answer:
          'Change it for this day only. The swap stays, even if you edit the pattern later.',
      },
      {
        question: 'My hours are changing for good.',
        answer:
          'Open the first shift that changes, and apply the edit to this and later days. Earlier days keep their hours.',
      },
    ],
  },
  people: {
    title: 'People and sharing',
    summary: 'Find the days you are free together',
    steps: [
      'Add a person by name and enter their shifts, or paste a rota code that they sent.',
      'Tap their name above the calendar to see their rota.',
      'Turn on Overlap to compare it with yours. Tap more names to bring in more people.',
      'To send your own week, tap the share button on the calendar.',
    ],
    answers: [
      {
        question: 'Free together or Off together?',
        answer:
          'Free together means nobody works any part of the day. Off together means nobody starts a shift, but someone finishes one that morning.',
      },
      {
        question: 'Why is a day hatched?',
        answer:
          'That person’s rota isn’t known for it, so it is never counted as free. Use Ask for more to request another code.',
      },
      {
        question: 'What does my code give away?',
        answer:
          'The name you give, your dates and shift types, and times only if Show times is on. Never duty names, locations, bills or anyone else’s shifts.',
      },
    ],
  },
  paydays: {
    title: 'Paydays and totals',
    summary: 'Know what must be paid before payday',
    steps: [
      'Set your pay schedule, and say what happens at weekends and on bank holidays.',
      'Add each bill, with the account it is paid from.',
      'Money shows what each account must cover from today until the day before payday.',
      'Tick a bill when it is paid, or switch on Paid automatically for a Direct Debit.',
    ],
    answers: [
      {
        question: 'Why is a bill not in the total?',
        answer:
          'Overdue bills stand beside the total, and bills due on payday itself are listed under it. Paid and skipped ones are left out.',
      },
      {
        question: 'I’m paid early in December.',
        answer:
          'Open Pay schedule in Settings, show more paydays until you reach it, and tap it to move it. The others stay where they are.',
      },
      {
        question: 'Does Rotapenny see my bank?',
        answer:
          'No. Totals come only from the bills you enter, and the app never makes a payment.',
      },
    ],
  },
  savings: {
    title: 'Savings',
    summary: 'Spread a big bill over your paydays',
    steps: [
      'Switch on Help me save for a yearly bill, or Split across paydays for a monthly one.',
      'Open its plan under Saving for on Money. Each payday before the due date has a step.',
      'Put the money aside, then tick the step.',
    ],
    answers: [
      {
        question: 'What if I miss a step?',
        answer: 'It is spread over the paydays that remain.',
      },
      {
        question: 'I already have some saved.',
        answer:
          'Set the amount saved so far, or add a contribution. The steps shrink to match.',
      },
      {
        question: 'Why hasn’t my total gone down?',
        answer:
          'The whole bill still leaves your account on its due date, so savings never lower a total.',
      },
    ],
  },
  alarms: {
    title: 'Alarms',
    summary: 'Wake up, get ready and leave on time',
    steps: [
      'For each shift type, choose how long before the start you wake up, get ready and leave.',
      'Switch on automatic alarms, and give permission when your device asks.',
      'Check Today before bed. It shows the next alarm that your device has confirmed.',
    ],
    answers: [
      {
        question: 'How far ahead are alarms set?',
        answer:
          'Fourteen days. Opening the app sets more, and a notification warns you two days before they run out.',
      },
      {
        question: 'Do alarms cost anything?',
        answer:
          'Planning times is free. Ringing is free for seven days from the first alarm that is set, and then needs Premium. The preview ends by itself, with no charge.',
      },
      {
        question: 'Will my tablet ring too?',
        answer:
          'Only if you switch alarms on there. Each device has its own switch.',
      },
    ],
  },
  sync: {
    title: 'Sync',
    summary: 'Use the same data on all your devices',
    steps: [
      'Open Account and sign in with Apple or Google. What you have entered joins your account.',
      'Sign in the same way on each other device.',
      'Account says whether everything is synced, and offers a retry if not.',
    ],
    answers: [
      {
        question: 'Do I need an account?',
        answer: 'No. Without one, your shifts and bills stay on this device.',
      },
      {
        question: 'What happens offline?',
        answer:
          'Everything still works, and your changes are sent when you are back online.',
      },
      {
        question: 'What if two devices change the same thing?',
        answer: 'The later change is kept.',
      },
    ],
  },
  backup: {
    title: 'Backup',
    summary: 'Keep a locked copy in a file',
    steps: [
      'Tap Export backup and choose a passphrase of at least 8 characters.',
      'Keep the file somewhere other than this device.',
      'To go back to it, tap Import backup, choose the file and enter the passphrase.',
    ],
    answers: [
      {
        question: 'I’ve forgotten the passphrase.',
        answer:
          'It can’t be reset, and the file can’t be opened without it. Export a new backup.',
      },
      {
        question: 'Does importing add to what I have?',
        answer:
          'No, it replaces it, after asking. While you are signed in, it does so on every device.',
      },
    ],
  },
};
