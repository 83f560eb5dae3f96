import { MAX_ATTACHMENT_COUNT } from '@daric/trading-rules/support';
import { ApiError } from '../http/ApiError.js';

const MAX_OPEN_REQUEST_COUNT = 10;

export function assertHasText(fieldName, text) {
  if (text.trim() === '') {
    throw new ApiError(422, 'empty_text', `${fieldName} contains only whitespace`);
  }
}

export function assertAttachmentCount(attachments) {
  if (attachments.length > MAX_ATTACHMENT_COUNT) {
    throw new ApiError(
      422,
      'too_many_attachments',
      `attachments has length=${attachments.length}, above maxCount=${MAX_ATTACHMENT_COUNT}`,
      { maxCount: MAX_ATTACHMENT_COUNT },
    );
  }
}

export function assertOpenRequestCount(openRequestCount) {
  if (openRequestCount > MAX_OPEN_REQUEST_COUNT) {
    throw new ApiError(
      422,
      'too_many_open_requests',
      `The trader already has maxCount=${MAX_OPEN_REQUEST_COUNT} requests with status=open`,
      { maxCount: MAX_OPEN_REQUEST_COUNT },
    );
  }
}

/** Throws 404 for a missing request and, when `userId` is given, for another trader's. */
export function assertRequestVisible(request, { requestId, userId }) {
  if (!request || (userId !== undefined && request.userId !== userId)) {
    throw new ApiError(404, 'not_found', `Support request id=${requestId} does not exist`);
  }
}
