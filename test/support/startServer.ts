import {startScratchServer} from './scratchServer';

export default async function startServer() {
  const {stopServer} = await startScratchServer();
  // The phone is in Buenos Aires, whatever the server's zone.
  process.env.TZ = 'America/Argentina/Buenos_Aires';
  Object.assign(globalThis, {stopScratchServer: stopServer});
}
