import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  // Without the worklets plugin the build succeeds, and nothing animates.
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  build: {
    outDir: '../dist/app',
    emptyOutDir: true,
    // The app is one script, as it is on phones.
    chunkSizeWarningLimit: 3500,
    rolldownOptions: {
      checks: { pluginTimings: false },
      onLog(level, log, report) {
        if (log.code !== 'SHIMMED_EXPORT') return report(level, log);
        // A missing export would be `undefined` at run time. Only the check box's is harmless.
        if (!log.message.includes('"ViewPropTypes"')) throw new Error(log.message);
      },
    },
  },
});
