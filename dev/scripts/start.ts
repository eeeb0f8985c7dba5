/** `npm run dev`: prepares the database, then runs every process until one exits or Ctrl-C. */
import { type ChildProcess, spawn, type SpawnOptions, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { API_PORT, CONSOLE_PORT, EXPO_PORT } from './ports';

const PYTHON_PATH = path.resolve('server/.venv/bin/python');
const SERVER_OPTIONS: SpawnOptions = { cwd: 'server', stdio: ['ignore', 'inherit', 'inherit'] };

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children.splice(0)) child.kill('SIGTERM');
}

function startChild(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, options);
  child.on('exit', (exitCode) => {
    if (children.length > 0) process.exitCode = exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
}

if (!existsSync('server/.venv/bin/moftah')) {
  console.error("The server's packages are missing. Run: poetry -P server install");
  process.exit(1);
}
if (spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], SERVER_OPTIONS).status !== 0) process.exit(1);

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startChild(PYTHON_PATH, ['-m', 'dev', 'serve'], SERVER_OPTIONS);
startChild(PYTHON_PATH, ['-m', 'dev', 'worker'], SERVER_OPTIONS);
startChild('vite', [`--port=${CONSOLE_PORT}`, '--strictPort', '--logLevel=warn'], {
  ...SERVER_OPTIONS,
  cwd: 'admin',
});
startChild('expo', ['start', `--port=${EXPO_PORT}`, ...process.argv.slice(2)], {
  cwd: 'dev',
  stdio: 'inherit',
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_API_PORT: String(API_PORT),
  },
});

console.log(`
  Browser preview  http://localhost:${EXPO_PORT}
  Admin console    http://localhost:${CONSOLE_PORT}/console/
  API              http://localhost:${API_PORT}
  Sheet host       http://localhost:${API_PORT + 1} (serves server/.data/sheets)
  Mail inbox       http://localhost:${API_PORT + 2}
  Logins           dev/accounts.json
`);
