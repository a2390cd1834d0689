import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

interface Program {
  cwd: string;
  env: NodeJS.ProcessEnv;
  /** What it prints once it has started. */
  ready: string;
  /** Runs when it has ended, even if it never started. */
  cleanUp(): Promise<void>;
}

const START_MS = 80_000;

/** Starts Node with `args`, and gives the function that stops it. Its errors are printed. */
export async function startProgram(args: string[], { cwd, env, ready, cleanUp }: Program) {
  const child = spawn(process.execPath, args, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(child, 'exit');
  process.once('exit', () => child.kill());

  async function stop(): Promise<void> {
    child.kill();
    await ended;
    await cleanUp();
  }

  let output = '';
  const started = new Promise<void>((resolve) => {
    child.stdout.on('data', (text) => {
      output += text;
      if (output.includes(ready)) resolve();
    });
  });
  await Promise.race([started, ended, sleep(START_MS, undefined, { ref: false })]);
  if (output.includes(ready)) return stop;

  await stop();
  throw new Error(`${args.at(-1)} did not start.\n${output}`);
}
