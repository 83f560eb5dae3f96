import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const ENV_FILE = new URL('../../.env', import.meta.url);
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

// Libraries ship their browser code in `.web.js` files. The app has none.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform(code, filename) {
    if (
      filename.includes('node_modules') ||
      !/react-native-(reanimated|gesture-handler|worklets)|'worklet'/.test(code)
    ) {
      return null;
    }
    return transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: ['react-native-worklets/plugin'],
    }).then((result) => ({ code: result.code, map: result.map }));
  },
};

/** A browser cannot set headers on a WebSocket or an image, so the preview sends the token in a cookie. */
function copyTokenCookieToHeader(proxyRequest, request) {
  const token = request.headers.cookie?.match(/previewToken=([\w-]+)/)?.[1];
  if (token && !request.headers.authorization) {
    proxyRequest.setHeader('Authorization', `Bearer ${token}`);
  }
}

export function createApiProxy(serverUrl) {
  return {
    '/api/': {
      target: serverUrl,
      ws: true,
      rewrite: (path) => path.slice('/api'.length),
      configure: (proxy) =>
        proxy.on('proxyReq', copyTokenCookieToHeader).on('proxyReqWs', copyTokenCookieToHeader),
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    dedupe: ['big.js'],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  server: {
    port: 5173,
    strictPort: true,
    proxy: createApiProxy(`http://127.0.0.1:${process.env.PORT ?? 4000}`),
  },
}));
