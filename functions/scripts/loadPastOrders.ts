import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { savePastOrders, type OrderEvent } from '../src/stores/pastOrders';
import { readSalesReport } from './salesReport';

const USAGE =
  'Usage: npm run orders:load -- (--project ID | --dry-run) REPORT.csv...';

function eventsIn(file: string): OrderEvent[] {
  try {
    return readSalesReport(readFileSync(file, 'utf8'));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message} Nothing was loaded.`);
  }
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, 'dry-run': { type: 'boolean' } },
  });
  if (files.length === 0 || !(values.project || values['dry-run'])) {
    throw new Error(USAGE);
  }
  const events = files.flatMap(eventsIn);
  if (values['dry-run']) {
    events.forEach(({ orderId, event }) => console.log(orderId, event));
  } else {
    const { initializeApp } = await import('firebase-admin/app');
    const { getFirestore } = await import('firebase-admin/firestore');
    initializeApp({ projectId: values.project });
    await savePastOrders(getFirestore(), events);
  }
  const charges = events.filter(({ event }) => event === 'charged').length;
  console.log(`Charges: ${charges}. Refunds: ${events.length - charges}.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
