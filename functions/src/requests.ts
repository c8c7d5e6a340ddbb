import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import type { Callables } from '../../src/types/callables';

type Name = keyof Callables;

const text = (longest: number) =>
  v.pipe(v.string(), v.nonEmpty(), v.maxLength(longest));

/** Firebase's client sends an `undefined` field as null. */
const absentOr = <Value>(schema: v.GenericSchema<Value>) =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform(value => value ?? undefined),
    ),
  );

const SCHEMAS: {
  [N in Name]: v.GenericSchema<unknown, Callables[N]['request']>;
} = {
  verifyPurchase: v.variant('store', [
    v.object({ store: v.literal('apple'), signedTransaction: text(20_000) }),
    v.object({
      store: v.literal('google'),
      productId: text(200),
      purchaseToken: text(2000),
      orderId: absentOr(text(100)),
    }),
  ]),
  startPreview: v.object({
    startedAt: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  }),
  deleteAccount: v.object({
    apple: absentOr(
      v.object({
        authorizationCode: text(2000),
        flow: v.picklist(['native', 'web']),
      }),
    ),
  }),
};

export function readRequest<N extends Name>(
  name: N,
  data: unknown,
): Callables[N]['request'] {
  const result = v.safeParse(SCHEMAS[name], data);
  if (!result.success) {
    const field = v.getDotPath(result.issues[0]) ?? 'The request';
    throw new HttpsError('invalid-argument', `${field} is missing or invalid.`);
  }
  return result.output;
}
