import { build } from './lib/build.js';
import { ROOT } from './lib/shell.js';

// An install from a git URL runs "prepare" and no other script, so the package is built here.
// npm also runs it after every install in a checkout, where nobody should wait for a build.
const isCheckout = process.env.npm_config_local_prefix === ROOT;
if (!isCheckout) await build();
