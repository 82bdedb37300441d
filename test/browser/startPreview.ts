import {seedDemoData} from '../../dev/demo';
import {findFreePort} from '../../dev/server/LocalServer';
import {startScratchServer} from '../support/scratchServer';

/** Serves a build of the preview over the demo data, and returns the teardown function. */
export default async function startPreview() {
  const {server, stopServer} = await startScratchServer();
  try {
    await seedDemoData(server);

    const vite = await import('vite');
    const configFile = 'dev/vite.config.mts';
    const port = await findFreePort();
    process.env.API_URL = server.url;
    process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
    await vite.build({configFile});
    const preview = await vite.preview({configFile, preview: {port}});

    return async () => {
      await preview.close();
      await stopServer();
    };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
