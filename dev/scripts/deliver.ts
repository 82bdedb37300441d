import path from 'node:path';

import {ApiClient, createHttpTransport} from '../../src/api/client';
import {demoLogins} from '../demo/organizations';
import {TEST_PASSWORD} from '../server/accounts';
import {ChannelSimulators} from '../server/channels';
import {
  DEV_API_PORT,
  DEV_DATABASE_NAME,
  getFileDirectory,
  sampleDirectory,
} from '../server/LocalServer';
import {runScript} from './runScript';

const USAGE = 'npm run deliver -- <email|whatsapp|telegram|marketplace> [file]';

/** Sends a file to one of the demo's channels, through the simulator inside the running `npm run dev`. */
async function deliverFile(): Promise<void> {
  const [kind, filePath = path.join(sampleDirectory, 'factura-envases.pdf')] =
    process.argv.slice(2);
  const api = await signInAsAdministrator();
  const channel = (await api.get('/channels', {})).items.find(item => item.kind === kind);
  if (!channel) {
    throw new Error(`The demo has no channel of kind "${kind ?? ''}". Usage: ${USAGE}`);
  }

  await new ChannelSimulators(getFileDirectory(DEV_DATABASE_NAME)).deliverMessage(channel, {
    senderId: kind === 'email' ? 'ventas@proveedor.example' : '5491155550199',
    senderName: 'Proveedor de prueba',
    filePath,
  });
  console.log(`Sent ${path.basename(filePath)} to ${channel.account}.`);
}

async function signInAsAdministrator(): Promise<ApiClient> {
  const api = new ApiClient(createHttpTransport(`http://127.0.0.1:${DEV_API_PORT}`));
  const body = {email: demoLogins.administrator.email, password: TEST_PASSWORD};
  const login = await api.post('/auth/login', {body}).catch(error => {
    throw new Error(`Sign-in failed (${error.message}). Start \`npm run dev\` first.`);
  });
  return api
    .withHeader('Authorization', `Bearer ${login.access_token}`)
    .withOrganization(login.memberships[0].org_id);
}

runScript(deliverFile);
