// Serves dist/ on this machine: node scripts/serve.js [port]
import { serveFolder } from './lib/serve.js';

const { url } = await serveFolder({ port: Number(process.argv[2] ?? 4173) });
console.log(url);
