import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const VITE_CONFIG_FILE = fileURLToPath(
  new URL('../../dev/preview/vite.config.mjs', import.meta.url),
);

/** Playwright's global setup: builds the preview once, and returns the teardown. */
export default async function buildPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'daric-preview-'));
  await build({
    configFile: VITE_CONFIG_FILE,
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
