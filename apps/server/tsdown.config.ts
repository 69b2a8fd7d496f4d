import { defineConfig } from 'tsdown';
import manifest from '../../package.json' with { type: 'json' };

export default defineConfig({
  entry: 'src/cli.ts',
  outDir: '../../dist/server',
  copy: { from: 'migrations', to: '../../dist' },
  target: 'node20.19',
  fixedExtension: false,
  shims: true,
  clean: false,
  // The package's own dependencies carry native code or WebAssembly; all else is bundled.
  deps: {
    neverBundle: Object.keys(manifest.dependencies),
    alwaysBundle: (id: string): boolean =>
      !Object.keys(manifest.dependencies).some((name) => id.startsWith(name)),
    onlyBundle: false,
  },
});
