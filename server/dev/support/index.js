import { createDevRouter } from '../createDevRouter.js';

export function createDevSupportFeature({ services }) {
  const router = createDevRouter();
  router.post('/dev/support-replies', async ({ body: { requestId, text } }, response) =>
    response.json(
      await services.support.addAgentReply({ requestId, text, agentName: 'Dev agent' }),
    ),
  );
  return { router };
}
