import { raiseAlert, resolveAlert } from '../alerts/alertRepository.js';

const getAlertKey = (symbol) => `mark_price:${symbol}`;

/**
 * Creates the task that samples all markets in one command. If the engine fails to apply it, the
 * task samples each market alone, so that a fault in one cannot stall the others' liquidations.
 */
export function createMarkPriceTask({ clock, pool, services }) {
  const failingSymbols = new Set();

  /** Returns whether the engine applied the sample. Without `symbol`, it samples all markets. */
  async function trySample(symbol) {
    try {
      await services.engine.execute('sampleMarkPrices', { symbol });
      return true;
    } catch (error) {
      if (error.code !== 'internal_error') {
        throw error;
      }
      return false;
    }
  }

  async function sampleEachMarket() {
    for (const { symbol } of await services.engine.execute('listMarkPrices')) {
      if (!(await trySample(symbol))) {
        failingSymbols.add(symbol);
        await raiseAlert(pool, {
          key: getAlertKey(symbol),
          message: `Liquidations in symbol=${symbol} are stalled, because its mark price update fails. Halt the market and check the server log.`,
          raisedAt: clock.now(),
        });
      }
    }
  }

  async function resolveAlerts() {
    for (const symbol of failingSymbols) {
      await resolveAlert(pool, { key: getAlertKey(symbol), resolvedAt: clock.now() });
      failingSymbols.delete(symbol);
    }
  }

  return async function sampleMarkPrices() {
    if (await trySample()) {
      await resolveAlerts();
    } else {
      await sampleEachMarket();
    }
  };
}
