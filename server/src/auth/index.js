import { createSessionService } from './sessionService.js';

export function createAuthFeature(context) {
  return { service: createSessionService(context) };
}
