import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// The libraries' own web builds come first. The project has no .web file.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
// victory-native ships JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_LIBRARY_PATTERN = /node_modules\/(victory-native|react-native-keyboard-controller)\//;
const WORKLET_USAGE_PATTERN = /worklet|react-native-reanimated|react-native-gesture-handler/;

/** Runs the Babel plugin that Metro runs for Reanimated's worklets. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const isCandidate = !id.includes('node_modules') || WORKLET_LIBRARY_PATTERN.test(id);
      if (!isCandidate || !/\.[jt]sx?$/.test(id) || !WORKLET_USAGE_PATTERN.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        retainLines: true,
      });
      return { code: result?.code ?? code, map: null };
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') };
  return {
    root: 'dev/preview',
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    // A cached response is usable offline only while it is fresh, and CORS adds `Vary: Origin`.
    preview: { cors: false, headers: { 'Cache-Control': 'max-age=3600' } },
    worker: { format: 'es' },
    build: {
      outDir: '../../dist/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
});
