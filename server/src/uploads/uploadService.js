import { ApiError } from '../http/ApiError.js';
import { reencodeImage } from './reencodeImage.js';
import {
  deleteUnattachedUploads,
  findUpload,
  insertUpload,
  listUploadDetails,
  markUploadsAttached,
} from './uploadRepository.js';

const UNATTACHED_UPLOAD_TTL_MS = 24 * 60 * 60 * 1000;
export const UPLOAD_LIMIT = {
  name: 'upload',
  durationSeconds: 3600,
  perAccount: 30,
  perAddress: 120,
};
const MAX_FILE_NAME_LENGTH = 255;

const sanitizeFileName = (fileName) =>
  fileName.replace(/\p{Cc}/gu, '').slice(0, MAX_FILE_NAME_LENGTH);

export function createUploadService({ pool, clock, services }) {
  return {
    async createUpload({ userId, fileName, bytes, address }) {
      await services.rateLimits.consumeRateLimit(UPLOAD_LIMIT, { account: userId, address });
      const image = await reencodeImage(bytes);
      const id = await insertUpload(pool, {
        userId,
        fileName: sanitizeFileName(fileName),
        image,
        createdAt: clock.now(),
      });
      return { id, width: image.width, height: image.height, sizeBytes: image.content.length };
    },

    /** Does not check ownership: it is for agents. */
    findUpload: (uploadId) => findUpload(pool, uploadId),

    listUploadDetails: (uploadIds) => listUploadDetails(pool, uploadIds),

    async getOwnUpload(userId, uploadId) {
      const upload = await findUpload(pool, uploadId);
      if (upload?.userId !== userId) {
        throw new ApiError(404, 'not_found', `uploadId=${uploadId} does not exist`);
      }
      return upload;
    },

    /** Exempts the uploads from expiry, or throws 404 unless the user owns all of them. */
    async attachUploads(db, userId, uploadIds) {
      const attachedCount = await markUploadsAttached(db, userId, uploadIds);
      if (attachedCount !== new Set(uploadIds).size) {
        throw new ApiError(404, 'upload_not_found', `One of uploadIds=${uploadIds} does not exist`);
      }
    },

    deleteExpiredUploads: () =>
      deleteUnattachedUploads(pool, new Date(clock.now() - UNATTACHED_UPLOAD_TTL_MS)),
  };
}
