import { MAX_UPLOAD_BYTES } from '@daric/trading-rules/uploads';
import multer from 'multer';
import { ApiError } from './ApiError.js';
import { createJsonBodyMiddleware } from './jsonBody.js';

const UPLOAD_SIZE_ERROR_CODES = ['LIMIT_FILE_SIZE', 'LIMIT_FILE_COUNT'];

const readFiles = multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } }).any();

function toUploadError({ code, message }) {
  return UPLOAD_SIZE_ERROR_CODES.includes(code)
    ? new ApiError(413, 'payload_too_large', `Expected one file of maxBytes=${MAX_UPLOAD_BYTES}`)
    : new ApiError(400, 'invalid_request', `The multipart body is invalid: ${message}`);
}

function parseUpload(request, response, next) {
  readFiles(request, response, (error) => next(error && toUploadError(error)));
}

function createMediaTypeCheck(mediaType) {
  return function checkMediaType(request, response, next) {
    if (!request.is(mediaType)) {
      throw new ApiError(
        415,
        'unsupported_media_type',
        `Expected a body with Content-Type=${mediaType}`,
      );
    }
    next();
  };
}

/** Lists the middleware that reads an operation's body into `request.body` or `request.files`. */
export function listBodyMiddleware({ requestBody }, admissionControl) {
  if (!requestBody) {
    return [];
  }
  const [mediaType] = Object.keys(requestBody.content);
  const parsers =
    mediaType === 'multipart/form-data'
      ? [admissionControl.admitUpload, parseUpload]
      : createJsonBodyMiddleware();
  return [createMediaTypeCheck(mediaType), ...parsers];
}
