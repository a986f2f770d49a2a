import { transformAsync } from '@babel/core';
import reactCompiler from 'babel-plugin-react-compiler';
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

/** The two transforms of `babel-preset-expo` that change how the app's source behaves. */
const babelPlugin: Plugin = {
  name: 'babel',
  // React Compiler needs the JSX that Vite's own transform removes.
  enforce: 'pre',
  transform: {
    filter: { id: /\/mobile\/src\/.*\.tsx?$/, code: /\buse[A-Z]|<\/|\/>|'worklet'/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: [
          reactCompiler,
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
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
    plugins: [babelPlugin],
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
