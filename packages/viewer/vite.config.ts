import { defineConfig } from 'vite';

export default defineConfig({
  base: '/static/viewer/',
  worker: { format: 'es' },
  build: {
    outDir: '../server/src/waykeep/static/viewer',
    emptyOutDir: true,
    // Old phones run main.js; the map loads separately, where it is supported.
    target: 'es2017',
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      input: 'src/main.ts',
      output: { entryFileNames: 'main.js' },
    },
  },
});
