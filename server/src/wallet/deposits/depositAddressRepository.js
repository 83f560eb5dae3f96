import { queryRow, queryRows } from '../../db/queries.js';

export function findDepositAddress(db, { accountId, network }) {
  return queryRow(
    db,
    'SELECT address, memo FROM deposit_addresses WHERE account_id = $1 AND network = $2',
    [accountId, network],
  );
}

export function findNewestDepositAddress(db, network) {
  return queryRow(
    db,
    'SELECT address, address_index FROM deposit_addresses WHERE network = $1 ORDER BY address_index DESC LIMIT 1',
    [network],
  );
}

/** Returns the account's address index on one of `networks`, or else an unused index. */
export async function reserveAddressIndex(db, { accountId, networks }) {
  const { addressIndex } = await queryRow(
    db,
    `SELECT coalesce(min(address_index), nextval('deposit_address_index')::integer) AS address_index
     FROM deposit_addresses WHERE account_id = $1 AND network = ANY($2)`,
    [accountId, networks],
  );
  return addressIndex;
}

export async function insertDepositAddresses(
  db,
  { accountId, networks, addressIndex, address, memo },
) {
  await db.query(
    `INSERT INTO deposit_addresses (account_id, network, address_index, address, memo)
     SELECT $1, unnest($2::text[]), $3, $4, $5 ON CONFLICT (account_id, network) DO NOTHING`,
    [accountId, networks, addressIndex, address, memo],
  );
}

/** Returns `{ paymentIndex, accountId }` for each of `payments` that pays an account's address. */
export function listPaymentOwners(db, network, payments) {
  return queryRows(
    db,
    `SELECT (payment.position - 1)::integer AS payment_index, account_id
     FROM unnest($2::text[], $3::text[]) WITH ORDINALITY AS payment (address, memo, position)
     JOIN deposit_addresses AS own
       ON own.network = $1 AND own.address = payment.address AND coalesce(own.memo, '') = payment.memo`,
    [network, payments.map(({ address }) => address), payments.map(({ memo }) => memo ?? '')],
  );
}
