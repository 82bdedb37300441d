import type {ReactElement} from 'react';

import type {QueuedWrite} from '../../cache/queuedWrite';
import {Notice} from '../../components';
import {translateErrorCode} from '../../utils/i18n';

/** Why the server refused write. It is absent for a write that was not refused. */
export function RejectionNotice({write}: {write: QueuedWrite | undefined}): ReactElement | null {
  const rejection = write?.rejection;
  return rejection ? (
    <Notice tone="danger" message={translateErrorCode(rejection.code, rejection.details)} />
  ) : null;
}
