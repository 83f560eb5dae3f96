export function createHealthFeature({ pool, services }) {
  return {
    handlers: {
      async getHealth() {
        await Promise.all([pool.query('SELECT 1'), services.engine.execute('ping')]);
        return { status: 'ok' };
      },
      getLiveness(request, response) {
        response.status(204).end();
      },
    },
  };
}
