// One server for both: Expo Go on a phone, and a browser at the address that it prints.
import { runTool } from './lib/run.js';

runTool('expo', ['start', ...process.argv.slice(2)]);
