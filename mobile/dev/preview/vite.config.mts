import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// The `.web` extensions select the libraries' own browser builds; the app has no such files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\/mobile\/src\/.*\.tsx?$/,
      code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env.EXPO_PUBLIC_API_URL': JSON.stringify(process.env.EXPO_PUBLIC_API_URL ?? null),
  };
  return {
    root: import.meta.dirname,
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        shimMissingExports: true,
        transform: { define },
      },
    },
    build: {
      outDir: '../../dist/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { shimMissingExports: true },
    },
    server: { port: 5173, strictPort: true },
  };
});
