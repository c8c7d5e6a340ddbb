import type { Span } from '../../types/overlap';

/** Spreads bars over lines so that none covers another. There is always one line. */
export function inTiers<T extends { span: Span }>(bars: readonly T[]): T[][] {
  const tiers: T[][] = [[]];
  for (const bar of bars) {
    const clear = tiers.find(tier =>
      tier.every(
        ({ span }) => span.to <= bar.span.from || span.from >= bar.span.to,
      ),
    );
    if (clear) {
      clear.push(bar);
    } else {
      tiers.push([bar]);
    }
  }
  return tiers;
}
