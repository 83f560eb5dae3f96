import express from 'express';
import { throwNotFound } from '../http/errors.js';
import { createFormHandler } from '../http/forms.js';
import { parsePageQuery, parseRequiredText, parseSerialId } from '../http/inputs.js';

const QUEUE_PATH = '/console/verifications';
const MAX_REASON_LENGTH = 500;

export function createVerificationRouter({ services, actions, renderPage }) {
  const getVerification = async (id) =>
    (await services.verification.findVerification(parseSerialId(id))) ?? throwNotFound();

  async function showQueue({ query }, response) {
    const page = await services.verification.listPendingVerifications(parsePageQuery(query));
    await renderPage(response, 'verifications', { title: 'Verifications', page });
  }

  async function showVerification({ params }, response) {
    const verification = await getVerification(params.id);
    await renderPage(response, 'verification', {
      title: `Verification ${verification.id}`,
      verification,
    });
  }

  const createPhotoHandler =
    (photo) =>
    async ({ staff, params }, response) => {
      const upload = await actions.viewIdentityPhoto(
        staff,
        await getVerification(params.id),
        photo,
      );
      response.type(upload.contentType).send(upload.content);
    };

  async function submitApproval({ staff, params }) {
    await actions.approveVerification(staff, parseSerialId(params.id));
    return { location: QUEUE_PATH, noticeKey: 'verification_approved' };
  }

  async function submitRejection({ staff, params, body }) {
    const reason = parseRequiredText(body, 'reason', {
      maxLength: MAX_REASON_LENGTH,
      emptyMessage: 'Tell the trader what to correct.',
    });
    await actions.rejectVerification(staff, parseSerialId(params.id), reason);
    return { location: QUEUE_PATH, noticeKey: 'verification_rejected' };
  }

  return express
    .Router()
    .get('/verifications', showQueue)
    .get('/verifications/:id', showVerification)
    .get('/verifications/:id/document', createPhotoHandler('document'))
    .get('/verifications/:id/selfie', createPhotoHandler('selfie'))
    .post('/verifications/:id/approve', createFormHandler(showVerification, submitApproval))
    .post('/verifications/:id/reject', createFormHandler(showVerification, submitRejection));
}
