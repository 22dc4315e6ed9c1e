// The browser preview. Its one alias is react-native → react-native-web.

import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const {
  DEV_HOST = '127.0.0.1',
  API_PORT = '8000',
  INBOX_PORT = '8025',
  PREVIEW_PORT = '5173',
} = process.env;

// The `.web` extensions select the libraries' own web builds.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const WORKLET_PATTERN = /['"]worklet['"]|react-native-reanimated/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (!/\.[jt]sx?$/.test(id) || !WORKLET_PATTERN.test(code)) return null;
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(
    import.meta.dirname,
    `../../../build/vite-${PREVIEW_PORT}`
  ),
  plugins: [workletsPlugin, react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'import.meta.env.API_PORT': API_PORT,
    'import.meta.env.INBOX_PORT': INBOX_PORT,
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // Otherwise each newly imported icon rebuilds every dependency.
    exclude: ['lucide-react-native'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      plugins: [workletsPlugin],
    },
  },
  worker: { format: 'es' },
  server: { host: DEV_HOST, port: Number(PREVIEW_PORT), strictPort: true },
}));
