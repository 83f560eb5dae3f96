import { createAuthHandlers } from './authRoutes.js';
import { createBiometricService } from './biometricService.js';
import { createEmailCodeService } from './emailCodeService.js';
import { deleteExpiredChallenges } from './passkeys/passkeyRepository.js';
import { createAssociationRouter, createPasskeyHandlers } from './passkeys/passkeyRoutes.js';
import { createPasskeyService } from './passkeys/passkeyService.js';
import { createPinService } from './pinService.js';
import { deleteExpiredSessions } from './sessionRepository.js';
import { createSessionService } from './sessionService.js';
import { createSignInService } from './signInService.js';

export function createAuthFeature(context) {
  const { config, pool, clock } = context;
  const sessions = createSessionService(context);
  const emailCodes = createEmailCodeService(context);
  const signIns = createSignInService(context, { sessions, emailCodes });
  const pins = createPinService(context, { sessions, emailCodes });
  const biometrics = createBiometricService(context, { pins });
  const passkeys = createPasskeyService(context, { pins, signIns });

  async function deleteExpiredCredentials() {
    await deleteExpiredSessions(pool, clock.now());
    await deleteExpiredChallenges(pool, clock.now());
    await emailCodes.deleteExpiredCodes();
  }

  let unsubscribe;
  return {
    service: { ...sessions, ...emailCodes, ...pins, ...biometrics },
    handlers: {
      ...createAuthHandlers(context, { sessions, signIns, pins, biometrics }),
      ...createPasskeyHandlers(passkeys),
    },
    router: createAssociationRouter(config),
    jobs: { delete_expired_credentials: deleteExpiredCredentials },
    schedules: { delete_expired_credentials: '10 * * * *' },
    start() {
      unsubscribe = sessions.subscribeToInvalidations();
    },
    stop: () => unsubscribe?.(),
  };
}
