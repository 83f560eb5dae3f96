export function createDevMarketsFeature({ pool, services }) {
  return {
    async start() {
      await pool.query("UPDATE markets SET status = 'open' WHERE status = 'hidden'");
      await services.markets.publishMarketsChange();
    },
  };
}
