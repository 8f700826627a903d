import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const CALLS_ANIMATED_HOOK = /\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\(/;
const MAY_HOLD_WORKLETS = /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;

/**
 * A browser has one thread, so it needs the worklets transform only to tell Reanimated's hooks
 * which values they read. Babel is slow, so it sees no other file of a library.
 */
export const workletsPlugin = (): Rolldown.Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: { include: /\.(js|tsx?)$/, exclude: /\/\.vite\// }, code: MAY_HOLD_WORKLETS },
    async handler(code, filename) {
      if (filename.includes('/node_modules/') && !CALLS_ANIMATED_HOOK.test(code)) return null;
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});
