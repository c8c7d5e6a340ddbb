import { PREVIEW_MS } from '../../types/callables';
import type { Entitlement, Preview } from '../../types/premium';

/** The earliest start wins, so a second device or account gives no more days. */
export function withPreviewStart(
  entitlement: Entitlement,
  startedAt: number | null | undefined,
): Entitlement {
  return typeof startedAt === 'number' &&
    startedAt < (entitlement.previewStartedAt ?? Infinity)
    ? { ...entitlement, previewStartedAt: startedAt }
    : entitlement;
}

export function previewEnd(startedAt: number): number {
  return startedAt + PREVIEW_MS;
}

export function previewAt(startedAt: number | undefined, now: number): Preview {
  if (startedAt === undefined) {
    return { stage: 'unused' };
  }
  const endsAt = previewEnd(startedAt);
  return { stage: now < endsAt ? 'running' : 'ended', startedAt, endsAt };
}
