import { fundingIntervalTable } from '../../futures/fundingRepository.js';
import { positionTable } from '../../futures/positionRepository.js';
import { saveLedgerBatch } from '../../ledger/ledgerRepository.js';
import { publishUserEvents } from '../../messaging/userEvents.js';
import { fillTable } from '../../orders/fillRepository.js';
import { orderTable } from '../../orders/orderRepository.js';
import { tradeTable } from '../engineRepository.js';
import { TRADES_SUBJECT } from '../subjects.js';
import { EngineLedgerBatch } from './EngineLedgerBatch.js';

const TABLES = [orderTable, fillTable, tradeTable, positionTable, fundingIntervalTable];

/** Collects what the commands of one transaction change, then stores and publishes it. */
export class CommandBatch {
  #recordsByTable = new Map(TABLES.map((table) => [table, new Set()]));
  #writes = [];
  #messages = [];
  #changeCount = 0;

  constructor({ state, transaction, now }) {
    this.state = state;
    this.transaction = transaction;
    this.now = now;
    this.timestamp = now.toISOString();
    this.ledger = new EngineLedgerBatch(state.residentAccounts);
  }

  get changeCount() {
    return this.ledger.changeCount + this.#changeCount;
  }

  /** Makes the balances of `accountIds` readable through `ledger`. */
  lockAccounts(accountIds) {
    return this.ledger.loadAccounts(this.transaction, accountIds);
  }

  /** Stores `record` as it is when the batch commits. */
  saveRecord(table, record) {
    this.#recordsByTable.get(table).add(record);
    this.#changeCount += 1;
  }

  /** Runs `write(db)` in the batch's transaction, before its balances and records are stored. */
  addWrite(write) {
    this.#writes.push(write);
    this.#changeCount += 1;
  }

  /** Runs the writes added so far, so that a query through `transaction` sees them. */
  async flushWrites() {
    for (const write of this.#writes.splice(0)) {
      await write(this.transaction);
    }
  }

  /** Publishes `message` after COMMIT. */
  addMessage(subject, message) {
    this.#messages.push({ subject, message });
  }

  #listRecords(table) {
    return [...this.#recordsByTable.get(table)];
  }

  async commit() {
    const { transaction, ledger, now } = this;
    await ledger.loadAccounts(transaction);
    await this.flushWrites();
    const hasLedgerChanges = ledger.changeCount > 0 || ledger.entries.length > 0;
    await Promise.all([
      hasLedgerChanges && saveLedgerBatch(transaction, ledger, now),
      ...TABLES.map((table) => table.saveRecords(transaction, this.#listRecords(table))),
    ]);
    await transaction.commit();
  }

  #listRecordEvents(table, channel, frameType) {
    return this.#listRecords(table)
      .filter(({ userId }) => !this.state.residentAccounts.has(userId))
      .map((record) => ({
        userId: record.userId,
        channel,
        frame: { t: frameType, ...table.serializeRecord(record) },
      }));
  }

  publishEvents(messageBus) {
    publishUserEvents(messageBus, [
      ...this.#listRecordEvents(orderTable, 'orders', 'order'),
      ...this.#listRecordEvents(positionTable, 'positions', 'position'),
      ...this.ledger.listBalanceEvents(),
    ]);
    const trades = this.#listRecords(tradeTable).map(tradeTable.serializeRecord);
    if (trades.length > 0) {
      messageBus.publish(TRADES_SUBJECT, trades);
    }
    for (const { subject, message } of this.#messages) {
      messageBus.publish(subject, message);
    }
  }
}
