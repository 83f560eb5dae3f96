import { Decimal } from '@daric/trading-rules/decimal';

const toSnakeCase = (key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const joinColumns = (keys) => keys.map(toSnakeCase).join(', ');

/** Transposes `rows` into one array of strings per key, for `unnest()`. */
export const toColumns = (rows, keys) =>
  keys.map((key) => rows.map((row) => row[key]?.toString() ?? null));

function buildConflictClause(primaryKey, mutableKeys) {
  const assignments = mutableKeys
    .map(toSnakeCase)
    .map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT (${joinColumns(primaryKey)}) DO UPDATE SET ${assignments.join(', ')}`;
}

/**
 * Describes a table whose rows are held in memory, with Decimal values, and written in bulk.
 * @param {Record<string, string>} table.types PostgreSQL types by camelCase column name.
 * @param {string[]} [table.mutableKeys] Columns that saving a stored row updates.
 * @param {string[]} [table.privateKeys] Columns that the API omits.
 */
export function defineBulkTable({
  name,
  types,
  primaryKey = ['id'],
  mutableKeys,
  privateKeys = [],
}) {
  const keys = Object.keys(types);
  const numericKeys = keys.filter((key) => types[key] === 'numeric');
  const publicKeys = keys.filter((key) => !privateKeys.includes(key));
  const parameters = keys.map((key, index) => `$${index + 1}::${types[key]}[]`);
  const saveStatement = `
    INSERT INTO ${name} (${joinColumns(keys)}) SELECT * FROM unnest(${parameters.join(', ')})
    ${mutableKeys ? buildConflictClause(primaryKey, mutableKeys) : ''}`;
  const emptyPublicRow = Object.fromEntries(publicKeys.map((key) => [key, null]));

  return {
    /** The select list of the API representation. */
    publicColumns: joinColumns(publicKeys),

    async saveRecords(db, records) {
      if (records.length > 0) {
        await db.query({
          name: `save-${name}`,
          text: saveStatement,
          values: toColumns(records, keys),
        });
      }
    },

    /** Converts a queried row into a record. */
    parseRow(row) {
      const record = { ...row };
      for (const key of numericKeys) {
        record[key] &&= Decimal(row[key]);
      }
      return record;
    },

    /** Converts a record into its API representation. */
    serializeRecord(record) {
      const row = { ...emptyPublicRow };
      for (const key of publicKeys) {
        const value = record[key];
        row[key] = value instanceof Decimal ? value.toString() : value;
      }
      return row;
    },
  };
}
