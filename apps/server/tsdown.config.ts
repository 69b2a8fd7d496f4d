import { defineConfig } from 'tsdown';
import manifest from '../../package.json' with { type: 'json' };

const FONTS = '../../node_modules/pretendard/dist';

export default defineConfig({
  entry: { cli: 'src/cli.ts', 'pdf-worker': 'src/adapters/pdf/worker.ts' },
  outDir: '../../dist/server',
  copy: [
    { from: 'migrations', to: '../../dist' },
    {
      from: [`${FONTS}/LICENSE.txt`, `${FONTS}/public/static/Pretendard-{Regular,Bold}.otf`],
      to: '../../dist/server/fonts',
    },
  ],
  target: 'node20.19',
  fixedExtension: false,
  shims: true,
  clean: false,
  // The package's own dependencies carry native code or WebAssembly, or read their own files.
  deps: {
    neverBundle: Object.keys(manifest.dependencies),
    alwaysBundle: (id: string): boolean =>
      !Object.keys(manifest.dependencies).some((name) => id.startsWith(name)),
    onlyBundle: false,
  },
});
