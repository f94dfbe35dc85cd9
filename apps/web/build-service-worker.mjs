import { generateSW } from 'workbox-build';

// Keeps the console's own files, so that it opens with no connection. API calls pass it by.
await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,otf,png,ico,wasm}'],
  swDest: 'dist/service-worker.js',
  navigateFallback: 'index.html',
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 20_000_000,
  inlineWorkboxRuntime: true,
  skipWaiting: true,
  sourcemap: false,
});
