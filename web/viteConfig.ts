import path from 'node:path';
import type { InlineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const WEB_FIRST = ['.web.tsx', '.web.ts', '.web.js', ...EXTENSIONS];
// react-native-progress and -toast-message ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Builds the app for a browser. All that Vite writes goes under `folder`. */
export async function viteConfig(
  mode: 'development' | 'production',
  folder: string,
): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    mode,
    define,
    configFile: false,
    root: __dirname,
    cacheDir: path.join(folder, 'cache'),
    logLevel: 'warn',
    plugins: [workletsPlugin(PROJECT_ROOT), react()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: WEB_FIRST,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: WEB_FIRST },
        transform: { define },
        plugins: [workletsPlugin(PROJECT_ROOT)],
      },
    },
    build: {
      outDir: path.join(folder, 'site'),
      emptyOutDir: true,
      reportCompressedSize: false,
      // One bundle, as on a phone; it only ever crosses loopback.
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes, checks: { pluginTimings: false } },
    },
  };
}
