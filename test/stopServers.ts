export default async function stopServers() {
  await Promise.all(globalThis.serverProcesses.map((server) => server.stop()));
}
