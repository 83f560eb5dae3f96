import { randomBytes } from 'node:crypto';
import { decode, hashes, verifySignature } from 'xrpl';

export const RESERVE_BASE_DROPS = 1_000_000;

/** A minimal XRP Ledger around the account `address`: balances, its sequence, and payment history. */
export function createXrpLedgerState(address) {
  const dropsByAddress = new Map([[address, BigInt(RESERVE_BASE_DROPS)]]);
  const getDrops = (holder) => dropsByAddress.get(holder) ?? 0n;
  const addDrops = (holder, drops) => dropsByAddress.set(holder, getDrops(holder) + drops);
  const submittedTransactionsByHash = new Map();
  const incomingEntries = [];

  const state = {
    firstLedger: 1,
    validatedLedger: 100,
    sequence: 1,
    validatedEntries: [],
    getDrops,
  };

  function validateEntry(entry) {
    const { tx_json: transaction, meta } = entry;
    if (typeof meta.delivered_amount === 'string') {
      addDrops(transaction.Account, -BigInt(meta.delivered_amount));
      addDrops(transaction.Destination, BigInt(meta.delivered_amount));
    }
    state.validatedEntries.push({ ...entry, ledger_index: state.validatedLedger, validated: true });
  }

  function applySubmittedTransaction(hash, { Amount, ...fields }) {
    const isDeliverable =
      dropsByAddress.has(fields.Destination) || Number(Amount) >= RESERVE_BASE_DROPS;
    state.sequence += 1;
    addDrops(address, -BigInt(fields.Fee));
    validateEntry({
      hash,
      tx_json: { ...fields, DeliverMax: Amount },
      meta: isDeliverable
        ? { TransactionResult: 'tesSUCCESS', delivered_amount: Amount }
        : { TransactionResult: 'tecNO_DST_INSUF_XRP' },
    });
  }

  return Object.assign(state, {
    /** Returns the provisional `engine_result`. */
    submitTransaction(blob) {
      const transaction = decode(blob);
      if (!verifySignature(blob)) {
        return 'temBAD_SIGNATURE';
      }
      if (transaction.Sequence < state.sequence) {
        return 'tefPAST_SEQ';
      }
      if (transaction.LastLedgerSequence <= state.validatedLedger) {
        return 'tefMAX_LEDGER';
      }
      submittedTransactionsByHash.set(hashes.hashSignedTx(blob), transaction);
      return transaction.Sequence === state.sequence ? 'tesSUCCESS' : 'terPRE_SEQ';
    },

    /** Queues another account's transaction with the metadata that it will have. Returns its hash. */
    queueIncomingTransaction(transaction, meta) {
      const hash = randomBytes(32).toString('hex').toUpperCase();
      incomingEntries.push({ hash, tx_json: transaction, meta });
      return hash;
    },

    closeLedger({ discardsSubmissions = false } = {}) {
      state.validatedLedger += 1;
      incomingEntries.splice(0).forEach(validateEntry);
      for (const [hash, transaction] of submittedTransactionsByHash) {
        if (!discardsSubmissions && transaction.Sequence === state.sequence) {
          applySubmittedTransaction(hash, transaction);
        }
      }
      submittedTransactionsByHash.clear();
    },
  });
}
