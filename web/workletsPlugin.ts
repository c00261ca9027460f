import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'vite';

interface Babel {
  transformAsync(
    code: string,
    options: object,
  ): Promise<{ code: string; map: string }>;
}

const babel: Babel = createRequire(__filename)('@babel/core');

const SCRIPT = /\.[jt]sx?$/;
const ANIMATION_LIBRARY =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

function isAppOrAnimationCode(file: string, projectRoot: string): boolean {
  return file.includes('/node_modules/')
    ? ANIMATION_LIBRARY.test(file)
    : !path.relative(projectRoot, file).startsWith('..');
}

/** Without the worklets Babel plugin, animated styles silently never update. */
export function workletsPlugin(projectRoot: string): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, id) {
      const [filename = id] = id.split('?');
      if (
        !SCRIPT.test(filename) ||
        !isAppOrAnimationCode(filename, projectRoot) ||
        !MAY_HOLD_WORKLETS.test(source)
      ) {
        return null;
      }
      const { code, map } = await babel.transformAsync(source, {
        filename,
        cwd: projectRoot,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  };
}
