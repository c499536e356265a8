import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  exitCode: Promise<number | null>;
  /** Returns everything written to stdout and stderr so far. */
  getOutput(): string;
}

/** Starts the server's entry point on a free loopback port. Rejects with its output if it exits first. */
export function spawnServer(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { INIT_CWD: process.cwd(), ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';

  return new Promise((resolve, reject) => {
    function appendOutput(text: string): void {
      output += text;
      const url = /listening on (\S+)\n/.exec(output)?.[1];
      if (url) resolve({ url, child, exitCode, getOutput: () => output });
    }

    child.stdout.setEncoding('utf8').on('data', appendOutput);
    child.stderr.setEncoding('utf8').on('data', appendOutput);
    exitCode.then((code) => reject(new Error(`The server exited with code ${code}:\n${output}`)), reject);
  });
}
