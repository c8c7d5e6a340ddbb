// Google forgets a subscription's token 60 days after it ends. Its orders are kept here instead.
import type { Firestore } from 'firebase-admin/firestore';
import type { Payment } from './purchase';

const COLLECTION = 'pastOrders';

export interface OrderEvent {
  orderId: string;
  event: 'charged' | 'refunded';
}

/** Google numbers the renewals of `GPA.1-2` as `GPA.1-2..0`, `GPA.1-2..1` and so on. */
export function splitOrderId(orderId: string) {
  const [firstOrderId = orderId, renewal] = orderId.split('..');
  return { firstOrderId, renewals: renewal ? Number(renewal) + 1 : 0 };
}

/** An event only ever sets its own flag, so reports load in any order, and any number of times. */
export async function savePastOrders(
  database: Firestore,
  events: readonly OrderEvent[],
): Promise<void> {
  const writer = database.bulkWriter();
  const writes = events.map(({ orderId, event }) =>
    writer.set(
      database.collection(COLLECTION).doc(orderId),
      { firstOrderId: splitOrderId(orderId).firstOrderId, [event]: true },
      { merge: true },
    ),
  );
  await Promise.all([...writes, writer.close()]);
}

/** The payments of the subscription that this order belongs to. */
export async function pastPayments(
  database: Firestore,
  orderId: string,
): Promise<Payment[]> {
  const { docs } = await database
    .collection(COLLECTION)
    .where('firstOrderId', '==', splitOrderId(orderId).firstOrderId)
    .get();
  return docs.map(order => (order.get('refunded') ? 'refunded' : 'paid'));
}
