import { Router, type RequestHandler, type Response } from 'express';
import type { GoogleReceipt } from '../../src/types/callables';
import { productIdOf, type KeptSale, type Sales } from './sales';

const PURCHASE_STATE = { paid: 0, trial: 0, refunded: 1, pending: 2 };

const ORDER_STATE = {
  paid: 'PROCESSED',
  trial: 'PROCESSED',
  refunded: 'REFUNDED',
  pending: 'PENDING',
};

function ordersOf({ id, payments }: KeptSale) {
  const first = id.replace(/(.{4})(.{4})(.{4})(.{5})/, 'GPA.$1-$2-$3-$4');
  return payments.map((payment, period) => ({
    orderId: period === 0 ? first : `${first}..${period - 1}`,
    state: ORDER_STATE[payment],
    total: {
      currencyCode: 'GBP',
      ...(payment !== 'trial' && { nanos: 990_000_000 }),
    },
  }));
}

export function googleReceipt(sale: KeptSale): GoogleReceipt {
  return {
    store: 'google',
    productId: productIdOf(sale),
    purchaseToken: sale.id,
    orderId: ordersOf(sale)[0]?.orderId,
  };
}

function refuse(response: Response, code: number) {
  response.status(code).json({ error: { code, message: 'Refused.' } });
}

/** The calls that the server makes to the Google Play Developer API. */
export function playApi(sales: Sales): Router {
  const aboutToken =
    (
      answer: (sale: KeptSale) => object,
    ): RequestHandler<{ token: string; productId?: string }> =>
    ({ params: { token, productId } }, response) => {
      const sale = sales.get(token);
      const fits = productId
        ? sale && productIdOf(sale) === productId
        : sale?.product === 'subscription';
      if (!sale || !fits) {
        refuse(response, 400);
      } else if (sale.outage || sale.lapsed) {
        refuse(response, sale.outage ? 503 : 410);
      } else {
        response.json(answer(sale));
      }
    };

  const product: string = '/purchases/products/:productId/tokens/:token';
  return Router()
    .get(
      product,
      aboutToken(({ payments: [payment = 'paid'], acknowledged }) => ({
        purchaseState: PURCHASE_STATE[payment],
        acknowledgementState: acknowledged ? 1 : 0,
      })),
    )
    .post(
      `${product}\\:acknowledge`,
      aboutToken(sale => {
        sale.acknowledged = true;
        return {};
      }),
    )
    .get(
      '/purchases/subscriptionsv2/tokens/:token',
      aboutToken(sale => {
        const latest = ordersOf(sale).findLast(o => o.state !== 'PENDING');
        return {
          subscriptionState: `SUBSCRIPTION_STATE_${latest ? 'EXPIRED' : 'PENDING'}`,
          lineItems: [{ latestSuccessfulOrderId: latest?.orderId }],
        };
      }),
    )
    .get('/orders\\:batchGet', ({ query }, response) => {
      const wanted = [query.orderIds].flat();
      const orders = [...sales.values()]
        .flatMap(ordersOf)
        .filter(({ orderId }) => wanted.includes(orderId));
      return orders.length === wanted.length
        ? response.json({ orders })
        : refuse(response, 404);
    });
}
