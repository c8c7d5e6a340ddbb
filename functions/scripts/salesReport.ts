import Papa from 'papaparse';
import type { OrderEvent } from '../src/stores/pastOrders';
import { APP_ID } from '../src/stores/purchase';

/** The columns that matter, by the headings that Play Console has given them. */
const HEADINGS = {
  orderId: ['Order Number'],
  status: ['Financial Status'],
  app: ['Package ID', 'Product ID'],
  productType: ['Product Type'],
  amount: ['Charged Amount'],
};

type Column = keyof typeof HEADINGS;

const ORDER_ID = /^GPA\.\d+(-\d+){3}(\.\.\d+)?$/;

const SOLD_ONCE = /^(inapp|onetime|paidapp|rewarded)/;

function plain(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9.]/g, '');
}

function position(row: readonly string[], column: Column): number {
  const wanted = HEADINGS[column].map(plain);
  return row.findIndex(cell => wanted.includes(plain(cell)));
}

function isHeader(row: readonly string[]): boolean {
  return position(row, 'orderId') >= 0;
}

/** A spreadsheet may have saved the report with its own separator. */
function rowsOf(text: string): string[][] {
  for (const delimiter of [',', ';', '\t', '|']) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    if (data.some(isHeader)) {
      const [error] = errors;
      if (error) {
        throw new Error(`Row ${(error.row ?? 0) + 1}: ${error.message}.`);
      }
      return data;
    }
  }
  throw new Error(
    'There is no "Order Number" column. Use an estimated sales report, unzipped and in UTF-8.',
  );
}

function eventIn(row: string[], header: string[]): OrderEvent | null {
  function cell(column: Column): string {
    const value = row[position(header, column)]?.trim();
    if (!value) {
      throw new Error(`"${HEADINGS[column][0]}" is missing`);
    }
    return value;
  }

  if (plain(cell('app')) !== APP_ID) {
    return null;
  }
  const productType = plain(cell('productType'));
  if (SOLD_ONCE.test(productType)) {
    return null;
  }
  if (productType !== 'subscription') {
    throw new Error(`"${cell('productType')}" is not a product type`);
  }
  const orderId = cell('orderId').toUpperCase();
  if (!ORDER_ID.test(orderId)) {
    throw new Error(`"${orderId}" is not an order number`);
  }
  if (!/\d/.test(cell('amount'))) {
    throw new Error(`"${cell('amount')}" is not an amount`);
  }
  switch (plain(cell('status'))) {
    case 'charged':
      // Only whether it is zero matters, and that reads the same in every locale.
      return /[1-9]/.test(cell('amount'))
        ? { orderId, event: 'charged' }
        : null;
    case 'refund':
    case 'refunded':
      return { orderId, event: 'refunded' };
    case 'partialrefund':
      return null;
    default:
      throw new Error(`"${cell('status')}" is not a financial status`);
  }
}

/** Our subscriptions' charges and full refunds in one of Play Console's estimated sales reports. */
export function readSalesReport(text: string): OrderEvent[] {
  const events: (OrderEvent | null)[] = [];
  let header: string[] | undefined;
  for (const [index, row] of rowsOf(text.replace(/\r\n?/g, '\n')).entries()) {
    try {
      if (isHeader(row)) {
        header = row;
      } else if (header && row.some(cell => cell.trim())) {
        events.push(eventIn(row, header));
      }
    } catch (error) {
      throw new Error(`Row ${index + 1}: ${(error as Error).message}.`);
    }
  }
  return events.filter(event => event !== null);
}
