import * as v from 'valibot';
import type { CloudEntitlement } from '../../types/callables';
import {
  entitlementSchema,
  type Entitlement,
  type Verdict,
} from '../../types/premium';
import { withPreviewStart } from './preview';

/** Damaged text counts as none: the store and the account give Premium back. */
export function readEntitlement(text: string | null): Entitlement {
  const read = v.safeParse(
    v.pipe(v.string(), v.parseJson(), entitlementSchema),
    text,
  );
  return read.success ? read.output : {};
}

/** Joins what the keychain held with anything learnt before it answered. */
export function joined(kept: Entitlement, learnt: Entitlement): Entitlement {
  return {
    ...withPreviewStart(kept, learnt.previewStartedAt),
    bought: learnt.bought ?? kept.bought,
    account: learnt.account ?? kept.account,
  };
}

export function premiumSource({ bought, account }: Entitlement) {
  return (bought ?? account)?.source;
}

/** Only a refund of the very purchase that gave Premium takes it away. */
export function withVerdicts(
  entitlement: Entitlement,
  verdicts: readonly Verdict[],
): Entitlement {
  let { bought } = entitlement;
  for (const { purchase, answer } of verdicts) {
    if (answer.premium) {
      bought = { source: answer.source, purchase };
    } else if (
      answer.reason === 'refunded' &&
      purchase.id === bought?.purchase.id
    ) {
      bought = undefined;
    }
  }
  return { ...entitlement, bought };
}

/** Takes the server's word on an account. A purchase on this device stands apart from it. */
export function withAccount(
  entitlement: Entitlement,
  uid: string,
  cloud: CloudEntitlement | null,
): Entitlement {
  const source = cloud?.premium ? cloud.source : null;
  return {
    ...withPreviewStart(entitlement, cloud?.previewStartedAt),
    account: source ? { source, uid } : undefined,
  };
}

/** An account's Premium leaves the device when the account does. */
export function forUser(entitlement: Entitlement, uid?: string): Entitlement {
  return entitlement.account && entitlement.account.uid !== uid
    ? { ...entitlement, account: undefined }
    : entitlement;
}
