import cors from 'cors';
import express from 'express';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { APP_ID } from '../../functions/src/stores/purchase';
import { HOST } from '../emulators/addresses';
import { appleIdApi, appleReceipt, appStoreApi } from './apple';
import { googleReceipt, playApi } from './google';
import type { KeptSale, Sales } from './sales';
import { newSigner } from './signer';

/**
 * Stands in for Apple's and Google's servers until this process ends.
 * Gives the root certificate that its App Store receipts lead to, in base64.
 */
export async function startTestStore(port: number): Promise<string> {
  const sales: Sales = new Map();
  const signer = newSigner();
  const server = express()
    .use(cors(), express.json(), express.urlencoded())
    .use(appStoreApi(sales, signer))
    .use('/auth', appleIdApi(signer))
    .use(`/androidpublisher/v3/applications/${APP_ID}`, playApi(sales))
    .post('/sales', ({ body }, response) => {
      const id = Array.from({ length: 17 }, () => randomInt(10)).join('');
      const sale: KeptSale = { ...body, id };
      sales.set(id, sale);
      const receipt =
        sale.store === 'apple'
          ? appleReceipt(sale, sale.forged ? newSigner() : signer)
          : googleReceipt(sale);
      response.json({ id, receipt });
    })
    .all('/sales/:id', ({ params, body }, response) => {
      const sale = sales.get(params.id);
      return sale
        ? response.json(Object.assign(sale, body))
        : response.sendStatus(404);
    })
    .listen(port, HOST);
  await once(server, 'listening');
  return signer.rootCertificate;
}
