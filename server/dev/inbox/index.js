export async function startDevInbox() {
  return { mailer: null, createFeature: () => ({}) };
}
