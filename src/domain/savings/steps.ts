/** Each step is the rounded-up share, capped at what is left. Empty steps are dropped. */
export function splitIntoSteps(
  remainingMinor: number,
  paydayCount: number,
): number[] {
  if (remainingMinor <= 0 || paydayCount <= 0) {
    return [];
  }
  const share = Math.ceil(remainingMinor / paydayCount);
  return Array.from({ length: Math.ceil(remainingMinor / share) }, (_, taken) =>
    Math.min(share, remainingMinor - taken * share),
  );
}
