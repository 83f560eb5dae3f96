export function createHealthFeature({ pool }) {
  return {
    handlers: {
      async getHealth() {
        await pool.query('SELECT 1');
        return { status: 'ok' };
      },
      getLiveness(request, response) {
        response.status(204).end();
      },
    },
  };
}
