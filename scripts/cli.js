import { runServer } from './lib/server.js';

await runServer(process.argv.slice(2));
