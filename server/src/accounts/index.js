import { createAccountService } from './accountService.js';

export function createAccountsFeature(context) {
  const service = createAccountService(context);
  return {
    service,
    handlers: {
      getAccount: ({ session }) => service.getAccount(session),
      updateAccount: ({ session, body }) => service.updateAccount(session, body),
    },
  };
}
