import { createVerificationService } from './verificationService.js';

export function createVerificationFeature(context) {
  const service = createVerificationService(context);
  return {
    service,
    handlers: {
      async submitVerification({ session, body }) {
        await service.submitVerification(session.userId, body);
        return context.services.accounts.getAccount(session);
      },
    },
  };
}
