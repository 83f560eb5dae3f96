import { createMessageService, REPLY_EMAIL_JOB } from './messageService.js';
import { createRequestService } from './requestService.js';
import { createSupportHandlers } from './supportRoutes.js';

export function createSupportFeature(context) {
  const service = { ...createRequestService(context), ...createMessageService(context) };
  return {
    service,
    handlers: createSupportHandlers(service, context),
    jobs: { [REPLY_EMAIL_JOB]: service.sendReplyEmail },
  };
}
