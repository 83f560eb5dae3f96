import { buildList } from '../http/pagination.js';

export function createAuthHandlers({ services }, { sessions, signIns, pins, biometrics }) {
  const getAccount = (session) => services.accounts.getAccount(session);

  return {
    sendSignInCode: ({ body: { email, language }, ip }) =>
      signIns.sendSignInCode({ email, language, address: ip }),

    verifySignInCode: ({ body: { email, code, device, language }, ip }) =>
      signIns.signInWithCode({ email, code, device, language, address: ip }),

    deleteSession: ({ session }) => sessions.revokeSession(session.userId, session.id),

    listDevices: async ({ session }) => buildList(await sessions.listDevices(session)),

    deleteDevice: ({ session, params }) => sessions.revokeSession(session.userId, params.id),

    async setPin({ session, body: { pin, currentPin }, ip }) {
      if (currentPin === undefined) {
        await pins.setFirstPin({ userId: session.userId, pin, address: ip });
      } else {
        await pins.changePin({ session, pin, currentPin, address: ip });
      }
      return getAccount(session);
    },

    async verifyPin({ session, body: { pin }, ip }) {
      await pins.verifyPin({ userId: session.userId, pin, address: ip });
      return getAccount(session);
    },

    sendPinResetCode: ({ session, ip }) => pins.sendPinResetCode({ session, address: ip }),

    verifyPinResetCode: ({ session, body: { code }, ip }) =>
      pins.verifyPinResetCode({ session, code, address: ip }),

    async resetPin({ session, body: { code, pin }, ip }) {
      await pins.resetPin({ session, code, pin, address: ip });
      return getAccount(session);
    },

    async registerBiometricKey({ session, body: { pin, publicKey }, ip }) {
      await biometrics.registerBiometricKey({ session, pin, publicKey, address: ip });
      return getAccount(session);
    },

    async deleteBiometricKey({ session }) {
      await biometrics.deleteBiometricKey(session);
      return getAccount(session);
    },
  };
}
