import {TEST_PASSWORD} from '../../dev/server/accounts';
import {Runtime} from '../../src/store/Runtime';
import {Workspace} from '../../src/store/Workspace';
import type {FakeDevice} from '../fakes/device';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach(stop => stop()));

/** Signs member in on device without any screen, until the test ends. */
export async function startWorkspace(device: FakeDevice, {email}: {email: string}) {
  const runtime = new Runtime(device);
  await runtime.restoreState();
  const login = await runtime.session.publicApi.post('/auth/login', {
    body: {email, password: TEST_PASSWORD},
  });
  await runtime.session.startSession(login);

  const workspace = new Workspace(runtime, login.user.id, login.memberships[0].org_id);
  stopFunctions.push(runtime.watchConnection(), workspace.start());
  return {runtime, workspace};
}
