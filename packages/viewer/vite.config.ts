import { defineConfig } from 'vite';

// MapLibre's BigInt literals cannot be lowered: a browser without them shows no map.
const checks = { toleratedTransform: false };

export default defineConfig({
  base: '/static/viewer/',
  worker: { format: 'es', rolldownOptions: { checks } },
  build: {
    outDir: '../server/src/waykeep/static/viewer',
    emptyOutDir: true,
    // Old phones run main.js; the map loads separately, where it is supported.
    target: 'es2017',
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      input: 'src/main.ts',
      checks,
      output: { entryFileNames: 'main.js' },
    },
  },
});
