import { createUploadHandlers } from './uploadRoutes.js';
import { createUploadService } from './uploadService.js';

export function createUploadsFeature(context) {
  const service = createUploadService(context);
  return {
    service,
    handlers: createUploadHandlers(service),
    jobs: { delete_expired_uploads: service.deleteExpiredUploads },
    schedules: { delete_expired_uploads: '15 * * * *' },
  };
}
