import { Router } from 'express';
import jwt from 'jsonwebtoken';
import { APP_ID } from '../../functions/src/stores/purchase';
import type { AppleReceipt } from '../../src/types/callables';
import { productIdOf, type KeptSale, type Sales } from './sales';
import type { Signer } from './signer';

const TRANSACTIONS_PER_PAGE = 20;

function transactionsOf(sale: KeptSale) {
  return sale.payments.map((payment, period) => ({
    transactionId: period === 0 ? sale.id : `${sale.id}${period}`,
    originalTransactionId: sale.id,
    bundleId: APP_ID,
    productId: productIdOf(sale),
    type:
      sale.product === 'subscription'
        ? 'Auto-Renewable Subscription'
        : 'Non-Consumable',
    inAppOwnershipType: 'PURCHASED',
    environment: 'Production',
    signedDate: Date.now(),
    price: 4990,
    ...(payment === 'trial' && { price: 0, offerDiscountType: 'FREE_TRIAL' }),
    ...(payment === 'refunded' && { revocationDate: Date.now() }),
    ...sale.signed,
  }));
}

export function appleReceipt(sale: KeptSale, signer: Signer): AppleReceipt {
  const [first = {}] = transactionsOf(sale);
  return { store: 'apple', signedTransaction: signer.sign(first) };
}

/** The App Store Server API's Get Transaction History. */
export function appStoreApi(sales: Sales, signer: Signer): Router {
  return Router().get('/inApps/v2/history/:id', (request, response) => {
    const sale = sales.get(request.params.id);
    if (!sale) {
      return response.status(404).json({ errorCode: 4040010 });
    }
    if (sale.outage) {
      return response.sendStatus(503);
    }
    const customerOf = ({ customer, id }: KeptSale) => customer ?? id;
    const history = [...sales.values()]
      .filter(other => customerOf(other) === customerOf(sale))
      .filter(other => !other.unlisted)
      .flatMap(transactionsOf);
    const from = Number(request.query.revision ?? 0);
    const to = from + TRANSACTIONS_PER_PAGE;
    return response.json({
      signedTransactions: history.slice(from, to).map(signer.sign),
      hasMore: to < history.length,
      revision: String(to),
    });
  });
}

/** Sign in with Apple's token and revoke endpoints, for codes made by `appleCodeFor`. */
export function appleIdApi(signer: Signer): Router {
  const revoked: string[] = [];
  return Router()
    .get('/revoked', (_, response) => response.json(revoked))
    .use(({ body }, response, next) =>
      jwt.decode(body.client_secret, { json: true })?.sub === body.client_id
        ? next()
        : response.status(400).json({ error: 'invalid_client' }),
    )
    .post('/token', ({ body }, response) => {
      const [, state, sub] = /^(\w+):(.*)$/.exec(body.code) ?? [];
      if (state === 'outage') {
        return response.sendStatus(503);
      }
      const lacksAddress = body.client_id !== APP_ID && !body.redirect_uri;
      if (state !== 'fresh' || lacksAddress) {
        return response.status(400).json({ error: 'invalid_grant' });
      }
      return response.json({
        id_token: signer.sign({ sub }),
        refresh_token: sub,
      });
    })
    .post('/revoke', ({ body }, response) => {
      revoked.push(body.token);
      response.end();
    });
}
