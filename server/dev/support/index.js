import { createDevRouter } from '../createDevRouter.js';

const DEV_STAFF = [
  { email: 'admin@example.com', name: 'Dev admin', role: 'admin' },
  { email: 'agent@example.com', name: 'Dev agent', role: 'agent' },
];

export function createDevSupportFeature({ services }) {
  const router = createDevRouter();
  router.post('/dev/support-replies', async ({ body: { requestId, text } }, response) =>
    response.json(
      await services.support.addAgentReply({ requestId, text, agentName: 'Dev agent' }),
    ),
  );
  return {
    router,
    async start() {
      for (const staff of DEV_STAFF) {
        await services.agentConsole.saveStaff(staff);
      }
    },
  };
}
