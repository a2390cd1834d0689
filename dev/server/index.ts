import { runProcess } from '@crewlark/server/process';
import { startDevServer } from './start';

await runProcess((log) => startDevServer(log, process.env));
