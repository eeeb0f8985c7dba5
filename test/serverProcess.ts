import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  stop: () => Promise<unknown>;
}

/** Starts the real server on a temporary database. The working directory is the repository root. */
export function startServerProcess(): Promise<ServerProcess> {
  return startServerModule('tests.support.app_test_server');
}

/** Runs a Python module that prints a server's URL and serves until its standard input closes. */
export async function startServerModule(
  moduleName: string,
  moduleArguments: string[] = [],
): Promise<ServerProcess> {
  const child = spawn(
    path.resolve('server/.venv/bin/python'),
    ['-m', moduleName, ...moduleArguments],
    {
      cwd: 'server',
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (typeof url !== 'string') throw new Error(`The test server exited with code=${url}`);

  return {
    url,
    stop() {
      child.stdin.end();
      return exit;
    },
  };
}
