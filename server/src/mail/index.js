import { createMailService, SEND_MAIL_JOB } from './mailService.js';

export function createMailFeature(context) {
  const { enqueueMail, sendMail, sendQueuedMail } = createMailService(context);
  return { service: { enqueueMail, sendMail }, jobs: { [SEND_MAIL_JOB]: sendQueuedMail } };
}
