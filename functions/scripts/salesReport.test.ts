import { readFileSync } from 'node:fs';
import { readSalesReport } from './salesReport';

const report = readFileSync('test/fixtures/playSalesReport.csv', 'utf8');

const events = [
  { orderId: 'GPA.1000-0000-0000-00001..0', event: 'charged' },
  { orderId: 'GPA.1000-0000-0000-00002', event: 'charged' },
  { orderId: 'GPA.1000-0000-0000-00002', event: 'refunded' },
];

test('trials, partial refunds, one-time purchases and other apps are left out', () => {
  expect(readSalesReport(report)).toEqual(events);
});

test.each([
  ['the older heading', report.replace('Package ID', 'Product ID')],
  ['a byte-order mark and CRLF', `\ufeff${report.replaceAll('\n', '\r\n')}`],
  ['a title and blank rows', `March\n\n${report}\n,,,\n`],
  ['capitals', report.toUpperCase()],
  [
    'semicolons and decimal commas',
    report.replaceAll(',', ';').replace(/\.(\d\d)\b/g, ',$1'),
  ],
])('a report with %s reads the same', (_, text) => {
  expect(readSalesReport(text)).toEqual(events);
});

test('months joined into one file are all read', () => {
  expect(readSalesReport(report + report)).toEqual([...events, ...events]);
});

test.each([
  ['Description,Transaction Date\n', 'There is no "Order Number" column'],
  [
    report.replace('Charged Amount', 'Total'),
    'Row 2: "Charged Amount" is missing.',
  ],
  [
    report.replace('Refund', 'Disputed'),
    'Row 5: "Disputed" is not a financial status.',
  ],
  [
    report.replace('GPA.1000-0000-0000-00002', '1E+16'),
    'Row 4: "1E+16" is not an order number.',
  ],
  [
    report.replace('subscription', 'Abo'),
    'Row 2: "Abo" is not a product type.',
  ],
  [report.replace('0.99', '####'), 'Row 3: "####" is not an amount.'],
  [report.slice(0, report.indexOf('Yearly')), 'Row 4: Quoted field'],
])('a damaged report is refused with its cause (%#)', (text, message) => {
  expect(() => readSalesReport(text)).toThrow(message);
});
