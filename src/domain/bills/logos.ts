import type { LogoKey } from '../../constants/billLooks';

/** The first match wins, so "Car insurance" is a car and "Council tax" is not just a tax. */
const CLUES: readonly (readonly [LogoKey, RegExp])[] = [
  ['car', /\b(car|van|mot|motor|vehicle|road|parking|fuel|petrol|diesel)\b/],
  ['pet', /\b(pets?|vets?|dog|cat)\b/],
  ['water', /\b(water|sewerage)\b/],
  ['energy', /\b(energy|electric\w*|power)\b/],
  ['heating', /\b(gas|heating|boiler|oil)\b/],
  ['broadband', /\b(broadband|internet|wi-?fi|fibre)\b/],
  ['phone', /\b(i?phone|mobile|sim)\b/],
  ['tv', /\b(tv|television|netflix|disney|sky|prime|streaming)\b/],
  ['music', /\b(music|spotify)\b/],
  ['gym', /\b(gym|fitness|swim\w*|yoga)\b/],
  ['health', /\b(health|dent\w+|prescriptions?|medical|optician)\b/],
  ['insurance', /\b(insurance|cover|warranty)\b/],
  ['council', /\b(council|tax|rates)\b/],
  ['home', /\b(rent|mortgage|home|house|flat)\b/],
  ['children', /\b(child\w*|nursery|school|kids?)\b/],
  ['travel', /\b(train|rail\w*|bus|travel\w*|season ticket)\b/],
  ['shopping', /\b(food|groceries|shopping|milk)\b/],
  ['loan', /\b(loan|credit|card|finance|overdraft)\b/],
  ['work', /\b(union|work|registration|pension)\b/],
];

export function suggestedLogo(name: string): LogoKey {
  const words = name.toLowerCase();
  return CLUES.find(([, clue]) => clue.test(words))?.[0] ?? 'initial';
}
