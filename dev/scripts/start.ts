import concurrently from 'concurrently';

import {seedDemoData} from '../demo';
import {demoLogins} from '../demo/organizations';
import {TEST_PASSWORD} from '../server/accounts';
import {buildServer, DEV_API_PORT, DEV_DATABASE_NAME, LocalServer} from '../server/LocalServer';
import {runScript} from './runScript';

const ports = {api: DEV_API_PORT, metro: 8081, preview: 5173};

async function startDevelopment(): Promise<void> {
  buildServer();
  if (process.argv.includes('--reset')) {
    LocalServer.deleteData(DEV_DATABASE_NAME);
  }
  const {server, isNew} = LocalServer.prepare(DEV_DATABASE_NAME, ports.api);

  let isSeeded = !isNew;
  try {
    await server.start();
    if (!isSeeded) {
      console.log('Creating the demo data.');
      await seedDemoData(server);
      isSeeded = true;
    }
    printInstructions(server.url);
    await runBundlers(server.url);
  } finally {
    await server.stop();
    if (!isSeeded) {
      LocalServer.deleteData(DEV_DATABASE_NAME);
    }
  }
}

/** Resolves when either bundler exits, as both do on Ctrl-C. */
async function runBundlers(apiUrl: string): Promise<void> {
  const env = {API_URL: apiUrl};
  const {result} = concurrently(
    [
      {name: 'metro', command: `react-native start --host 127.0.0.1 --port ${ports.metro}`, env},
      {name: 'preview', command: `vite --config dev/vite.config.mts --port ${ports.preview}`, env},
    ],
    {killOthersOn: ['failure', 'success']},
  );
  await result.catch(() => {
    throw new Error('Metro or the preview exited with an error.');
  });
}

function printInstructions(apiUrl: string): void {
  console.log(`\nPreview  http://127.0.0.1:${ports.preview}`);
  console.log(`Server   ${apiUrl}`);
  console.log(`Metro    http://127.0.0.1:${ports.metro}`);
  console.log(`Mail     .dev/files/${DEV_DATABASE_NAME}/mail/<address>.txt`);
  console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
  for (const [roleKey, {email}] of Object.entries(demoLogins)) {
    console.log(`  ${roleKey.padEnd(14)} ${email}`);
  }
  console.log();
}

runScript(startDevelopment);
