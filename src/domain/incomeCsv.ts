import Papa from 'papaparse';

import { formatPlainAmount, type AmountNotation } from './amountParser';
import { toDateKey } from './dateKey';
import type { IncomeEntry } from './income';
import { PAYMENT_KIND_LABELS } from './paymentForm';

/** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

const COLUMN_TITLES = [
  'Date',
  'Client',
  'Session',
  'Session date',
  'Type',
  'Kind',
  'Method',
  'Amount',
  'Currency',
  'Note',
];

/** Spreadsheets in a region with a decimal comma expect semicolons between columns. */
export function buildIncomeCsv(
  entries: IncomeEntry[],
  currency: string,
  notation: AmountNotation,
): string {
  const rows = entries.map((entry) => [
    entry.paidOn,
    entry.clientName,
    entry.displayTitle,
    toDateKey(entry.sessionStart),
    entry.typeName,
    PAYMENT_KIND_LABELS[entry.kind],
    entry.method,
    formatPlainAmount(entry.amount, notation),
    currency,
    entry.note,
  ]);
  const csv = Papa.unparse([COLUMN_TITLES, ...rows], {
    delimiter: notation.decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}`;
}
