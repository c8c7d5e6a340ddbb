import {
  onOutcomesPicked,
  outcomes,
  pickOutcomes,
  STAND_INS,
  type Outcomes,
} from './standIns';

for (const [name, standIn] of Object.entries(STAND_INS)) {
  const label = document.createElement('label');
  label.htmlFor = name;
  label.textContent = standIn.label;

  const select = document.createElement('select');
  select.id = name;
  for (const [outcome, words] of Object.entries(standIn.outcomes)) {
    select.add(new Option(words, outcome));
  }
  select.onchange = () => pickOutcomes({ [name]: select.value });

  const show = () => {
    select.value = outcomes()[name as keyof Outcomes];
  };
  show();
  onOutcomesPicked(show);
  document.querySelector('main')!.append(label, select);
}
