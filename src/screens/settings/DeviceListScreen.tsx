import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeviceList} from '../../api/administration';
import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {Badge, Button, Card, LedgerLines, PagedList, Screen, useDialogs} from '../../components';
import {formatDateTime} from '../../utils/dates';

export function DeviceListScreen(): ReactElement {
  const {t} = useTranslation();
  const devices = useDeviceList();

  return (
    <Screen title={t('settings.devices')}>
      <PagedList
        query={devices}
        layout="cards"
        empty={{icon: 'cellphone-link', title: t('settings.noDevices')}}
        renderItem={device => <DeviceCard device={device} />}
      />
    </Screen>
  );
}

function DeviceCard({device}: {device: Schemas['Device']}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const deleteDevice = useApiMutation('delete', '/devices/{id}');
  const name = device.name || t('settings.unnamedDevice');

  async function signOutDevice() {
    const isConfirmed = await dialogs.confirm({
      title: t('settings.signOutDevice', {name}),
      message: t('settings.signOutDeviceMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDevice({path: {id: device.id}});
      dialogs.showToast(t('settings.deviceSignedOut'));
    }
  }

  return (
    <Card>
      <LedgerLines
        title={name}
        details={[
          t('settings.signedInAt', {time: formatDateTime(device.signed_in_at)}),
          !device.is_current &&
            t('settings.lastUsedAt', {time: formatDateTime(device.last_used_at)}),
        ]}
        badge={device.is_current && <Badge tone="success" label={t('settings.thisDevice')} />}
      />
      {!device.is_current && (
        <Button
          variant="dangerOutline"
          label={t('settings.signOut')}
          accessibilityLabel={t('settings.signOutDevice', {name})}
          onPress={signOutDevice}
        />
      )}
    </Card>
  );
}
