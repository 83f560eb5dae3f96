/** Converts a signing certificate's SHA-256 fingerprint ("AB:CD:…") to the origin that Android reports. */
function toAndroidOrigin(fingerprint) {
  const keyHash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${keyHash}`;
}

/** Returns the WebAuthn relying party id and the origins that may use it. */
export function getRelyingParty({ publicUrl, androidCertFingerprints }) {
  const { hostname, origin } = new URL(publicUrl);
  // iOS reports the associated domain, without a port.
  const origins = [origin, `https://${hostname}`, ...androidCertFingerprints.map(toAndroidOrigin)];
  return { id: hostname, origins };
}
