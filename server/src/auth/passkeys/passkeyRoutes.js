import express from 'express';
import { buildList } from '../../http/pagination.js';

export function createPasskeyHandlers(passkeys) {
  return {
    createPasskeyRegistrationOptions: ({ session, body, ip }) =>
      passkeys.createRegistrationOptions({ session, pin: body.pin, address: ip }),
    registerPasskey: ({ session, body }) => passkeys.registerPasskey(session, body.credential),
    createPasskeyAssertionOptions: ({ ip }) => passkeys.createAssertionOptions({ address: ip }),
    assertPasskey: ({ body }) => passkeys.signInWithPasskey(body),
    listPasskeys: async ({ session }) => buildList(await passkeys.listPasskeys(session.userId)),
    deletePasskey: ({ session, params }) => passkeys.deletePasskey(session.userId, params.id),
  };
}

/** Serves the files from which iOS and Android learn that the app may use this domain's passkeys. */
export function createAssociationRouter({
  appleAppId,
  androidPackageName,
  androidCertFingerprints,
}) {
  const router = express.Router();
  if (appleAppId) {
    router.get('/.well-known/apple-app-site-association', (request, response) =>
      response.json({ webcredentials: { apps: [appleAppId] } }),
    );
  }
  if (androidCertFingerprints.length > 0) {
    router.get('/.well-known/assetlinks.json', (request, response) =>
      response.json([
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: androidPackageName,
            sha256_cert_fingerprints: androidCertFingerprints,
          },
        },
      ]),
    );
  }
  return router;
}
