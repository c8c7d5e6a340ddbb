import type { Receipt } from '../../src/types/callables';
import { HOST } from '../emulators/addresses';

type SalePayment = 'paid' | 'refunded' | 'pending' | 'trial';

export interface Sale {
  store: Receipt['store'];
  /** Premium unless given. */
  product?: 'premium' | 'subscription' | 'other';
  /** One for a purchase; one for each period of a subscription. Only Google reports `pending`. */
  payments: SalePayment[];
  /** The store answers 503 about this sale. */
  outage?: boolean;
  /** Apple: sales to the same customer share a history. */
  customer?: string;
  /** Apple: fields to sign in place of the usual ones. */
  signed?: Record<string, unknown>;
  /** Apple: the receipt is signed under a root that the server does not trust. */
  forged?: boolean;
  /** Apple: the history has not caught up with this sale. */
  unlisted?: boolean;
  /** Google: the subscription ended over 60 days ago. */
  lapsed?: boolean;
  /** Google: set when the server acknowledges the purchase. */
  acknowledged?: boolean;
}

/** Sets up what the stand-in Apple and Google will say. Works in Node and in the preview. */
export function testStore(port: number) {
  async function send<Answer>(method: string, path: string, body?: object) {
    const response = await fetch(`http://${HOST}:${port}${path}`, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`The test store answered ${response.status}.`);
    }
    return (await response.json()) as Answer;
  }
  return {
    sell: (sale: Sale) =>
      send<{ id: string; receipt: Receipt }>('POST', '/sales', sale),
    change: (id: string, change: Partial<Sale>) =>
      send<Sale>('PATCH', `/sales/${id}`, change),
    read: (id: string) => send<Sale>('GET', `/sales/${id}`),
    /** The Apple users whose sign-in was revoked. */
    revoked: () => send<string[]>('GET', '/auth/revoked'),
  };
}

/** An authorisation code for an Apple test login, and how the stand-in Apple treats it. */
export function appleCodeFor(
  subject: string,
  state: 'fresh' | 'spent' | 'outage' = 'fresh',
): string {
  return `${state}:${subject}`;
}
