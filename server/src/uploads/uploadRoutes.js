import { ApiError } from '../http/ApiError.js';

export function createUploadHandlers(uploads) {
  return {
    createUpload({ session, files, ip }) {
      const file = files?.find(({ fieldname }) => fieldname === 'file');
      if (!file) {
        throw new ApiError(400, 'invalid_request', 'The multipart body has no file in field=file');
      }
      return uploads.createUpload({
        userId: session.userId,
        fileName: file.originalname,
        bytes: file.buffer,
        address: ip,
      });
    },

    async getUpload({ session, params }, response) {
      const { contentType, content } = await uploads.getOwnUpload(session.userId, params.id);
      response.type(contentType).send(content);
    },
  };
}
