import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  stop: () => Promise<unknown>;
}

/** Starts the real server on a temporary database. The working directory is the repository root. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = spawn(
    path.resolve('server/.venv/bin/python'),
    ['-m', 'tests.support.app_test_server'],
    { cwd: 'server', stdio: ['pipe', 'pipe', 'inherit'] },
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
