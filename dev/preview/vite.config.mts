import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their own browser files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-animatable has JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Gesture callbacks and animated styles silently do nothing unless they are compiled to worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)|'worklet'/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { rolldownOptions: { moduleTypes }, minify: false, reportCompressedSize: false },
  worker: { format: 'es' },
  clearScreen: false,
  server: {
    port: 5173,
    strictPort: true,
    proxy: {
      '/api': {
        target: process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:8080',
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
