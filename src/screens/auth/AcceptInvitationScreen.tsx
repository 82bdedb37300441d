import type {ReactElement} from 'react';

import type {ScreenProps} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {CodeForm} from './CodeForm';
import type {CodeValues} from './schemas';

export function AcceptInvitationScreen({route}: ScreenProps<'AcceptInvitation'>): ReactElement {
  const {session, services} = useRuntime();

  async function acceptInvitation(values: CodeValues) {
    const body = {...values, device_name: services.deviceName};
    await session.startSession(await session.publicApi.post('/auth/accept-invitation', {body}));
  }

  return <CodeForm kind="invitation" email={route.params.email} onSubmit={acceptInvitation} />;
}
