/** Selects the settings of this build from app.json. The socket URL derives from `apiUrl`, so https implies wss. */
export function resolveConfig({ debugApiUrl, releaseApiUrl, sentryDsn }, isDebugBuild) {
  if (isDebugBuild) {
    return { apiUrl: debugApiUrl, sentryDsn: '' };
  }
  if (!releaseApiUrl.startsWith('https://')) {
    throw new Error(`releaseApiUrl=${releaseApiUrl} in app.json must use https`);
  }
  return { apiUrl: releaseApiUrl, sentryDsn };
}
