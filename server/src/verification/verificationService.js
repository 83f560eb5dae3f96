import { getDateOfBirthError, normalizeLegalName } from '@daric/trading-rules/identity';
import countries from 'i18n-iso-countries';
import { lockUser, updateKycStatus } from '../accounts/userRepository.js';
import { runTransaction } from '../db/queries.js';
import { ApiError } from '../http/ApiError.js';
import { buildPage } from '../http/pagination.js';
import {
  countPendingVerifications,
  findVerification,
  insertVerification,
  listPendingVerifications,
  listUserVerifications,
  saveReview,
} from './verificationRepository.js';

const SUBMITTABLE_STATUSES = ['none', 'rejected'];
const MAIL_TEMPLATES_BY_STATUS = {
  verified: 'accounts.verificationApproved',
  rejected: 'accounts.verificationRejected',
};

function assertValidIdentity({ dateOfBirth, country }, now) {
  const dateOfBirthError = getDateOfBirthError(dateOfBirth, now);
  if (dateOfBirthError === 'underage') {
    throw new ApiError(422, 'underage', 'dateOfBirth is less than 18 years ago');
  }
  if (dateOfBirthError) {
    throw new ApiError(
      422,
      'invalid_date_of_birth',
      'dateOfBirth is not a date from 1900 to today',
    );
  }
  if (!countries.isValid(country)) {
    throw new ApiError(400, 'invalid_request', `country=${country} is not an ISO 3166-1 code`);
  }
}

export function createVerificationService({ pool, clock, services }) {
  /** `onChange(client)` runs in the same transaction. */
  async function reviewVerification({ verificationId, status, reason = null }, onChange) {
    const reviewedUserId = await runTransaction(pool, async (client) => {
      const userId = await saveReview(client, {
        verificationId,
        status,
        reason,
        reviewedAt: clock.now(),
      });
      if (!userId) {
        throw new ApiError(
          409,
          'verification_not_pending',
          `verificationId=${verificationId} is not pending`,
        );
      }
      await updateKycStatus(client, userId, status, reason);
      await services.mail.enqueueMail(client, {
        userId,
        template: MAIL_TEMPLATES_BY_STATUS[status],
        values: { reason },
      });
      await onChange?.(client);
      return userId;
    });
    await services.accounts.publishAccountChange(reviewedUserId);
  }

  return {
    async submitVerification(userId, form) {
      const submittedAt = clock.now();
      assertValidIdentity(form, submittedAt);
      await runTransaction(pool, async (client) => {
        const { kycStatus } = await lockUser(client, userId);
        if (!SUBMITTABLE_STATUSES.includes(kycStatus)) {
          throw new ApiError(
            409,
            'verification_already_submitted',
            `kycStatus=${kycStatus} allows no new submission`,
          );
        }
        await services.uploads.attachUploads(client, userId, [
          form.documentUploadId,
          form.selfieUploadId,
        ]);
        const legalName = normalizeLegalName(form.legalName);
        await insertVerification(client, { ...form, userId, legalName, submittedAt });
        await updateKycStatus(client, userId, 'pending');
      });
      await services.accounts.publishAccountChange(userId);
    },

    approveVerification: ({ verificationId }, onChange) =>
      reviewVerification({ verificationId, status: 'verified' }, onChange),

    rejectVerification: ({ verificationId, reason }, onChange) =>
      reviewVerification({ verificationId, status: 'rejected', reason }, onChange),

    /** Pages through the review queue, oldest first. */
    async listPendingVerifications({ cursor, limit = 50 } = {}) {
      const rows = await listPendingVerifications(pool, {
        afterId: cursor ?? 0,
        rowCount: limit + 1,
      });
      return buildPage(rows, limit);
    },

    countPendingVerifications: () => countPendingVerifications(pool),
    findVerification: (verificationId) => findVerification(pool, verificationId),
    listUserVerifications: (userId) => listUserVerifications(pool, userId),
  };
}
