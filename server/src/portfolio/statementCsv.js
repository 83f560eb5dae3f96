import { Decimal } from '@daric/trading-rules/decimal';
import { stringify } from 'csv-stringify/sync';

// Formulas are escaped per cell, because escaping an amount's minus sign would turn it into text.
// Per-cell options are slow, so text that starts with a letter or digit skips them.
const castText = (value) => (/^\w/.test(value) ? value : { value, escape_formulas: true });

const CSV_OPTIONS = {
  columns: {
    time: 'Time (UTC)',
    type: 'Type',
    asset: 'Asset',
    amount: 'Amount',
    balanceAfter: 'Balance after',
    details: 'Details',
    reference: 'Reference',
  },
  record_delimiter: 'windows',
  cast: { string: castText, object: (amount) => amount.toString() },
};

/** Spreadsheets recognize "2026-03-31 09:41:00" as a time, but not its ISO 8601 form. */
const formatTime = (isoTime) => isoTime.slice(0, 19).replace('T', ' ');

function describeReference({ type, symbol, side, network, fromAsset, toAsset }) {
  if (type === 'conversion') {
    return `${fromAsset} to ${toAsset}`;
  }
  return type === 'transfer' ? network : `${symbol} ${side}`;
}

/** Formats the column titles and one row per opening balance. */
export function formatStatementHead(openingBalances, openedAt) {
  const rows = openingBalances.map(({ asset, amount }) => ({
    time: formatTime(openedAt.toISOString()),
    type: 'opening_balance',
    asset,
    amount: Decimal(amount),
    balanceAfter: Decimal(amount),
  }));
  return stringify(rows, { ...CSV_OPTIONS, header: true });
}

export function formatStatementEntries(entries) {
  const rows = entries.map(({ createdAt, type, asset, amount, balanceAfter, reference }) => ({
    time: formatTime(createdAt),
    type,
    asset,
    amount: Decimal(amount),
    balanceAfter: Decimal(balanceAfter),
    details: reference && describeReference(reference),
    reference: reference && `${reference.type} ${reference.id}`,
  }));
  return stringify(rows, CSV_OPTIONS);
}
