import {waitFor} from '@testing-library/react-native';

import type {FakeDevice} from '../fakes/device';

/** Waits until device has stored reference data of each of kinds, so that a test can go offline. */
export async function waitForReferenceData(device: FakeDevice, ...kinds: string[]) {
  await waitFor(async () => {
    const rows = await device.database.execute<{kind: string}>(
      'SELECT DISTINCT kind FROM reference_records',
    );
    expect(rows.map(row => row.kind)).toEqual(expect.arrayContaining(kinds));
  });
}
