import { type ServerProcess, startServerProcess } from './serverProcess';

declare global {
  var serverProcesses: ServerProcess[];
}

/** Starts one server per Jest worker, so that each test can empty its database. */
export default async function startServers({ maxWorkers }: { maxWorkers: number }) {
  const servers = await Promise.all(Array.from({ length: maxWorkers }, startServerProcess));
  globalThis.serverProcesses = servers;
  process.env.TEST_SERVER_URLS = servers.map((server) => server.url).join();
}
