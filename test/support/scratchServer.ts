import {randomUUID} from 'node:crypto';

import {buildServer, findFreePort, LocalServer} from '../../dev/server/LocalServer';

/** Starts the real server on a new database. */
export async function startScratchServer() {
  buildServer();
  const databaseName = `hornero_test_${randomUUID().replaceAll('-', '')}`;
  const {server} = LocalServer.prepare(databaseName, await findFreePort());
  await server.start();
  // Test workers are other processes. They find the server through this variable.
  process.env.TEST_SERVER_ENVIRONMENT = JSON.stringify(server.environment);

  async function stopServer() {
    await server.stop();
    LocalServer.deleteData(databaseName);
  }

  return {server, stopServer};
}

export function getScratchServer() {
  return new LocalServer(JSON.parse(process.env.TEST_SERVER_ENVIRONMENT!));
}
