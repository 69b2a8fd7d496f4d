import { build } from './lib/build.js';

const targets = process.argv.slice(2);
await build(targets.length > 0 ? targets : undefined);
