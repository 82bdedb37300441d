import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useStoredFileShare} from '../../api/files';
import {Button, Screen, SuccessView} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {usePeriodTitle} from './usePeriodTitle';

export function SignedScreen({navigation, route}: ScreenProps<'PayStubSigned'>): ReactElement {
  const {t} = useTranslation();
  const {stub} = route.params;
  const shareFile = useStoredFileShare();
  const getPeriodTitle = usePeriodTitle();
  const stance = t(`payStubs.signature.stances.${stub.in_agreement ? 'agree' : 'disagree'}`);

  return (
    <Screen title={t('payStubs.payStub')}>
      <SuccessView
        title={t('payStubs.signature.signed')}
        lines={[getPeriodTitle(stub), stance, stub.signed_at && formatDateTime(stub.signed_at)]}>
        <Button
          icon="share-variant"
          label={t('payStubs.share')}
          onPress={() => shareFile(stub.signed_file_key ?? stub.file_key)}
        />
        <Button
          variant="outline"
          label={t('payStubs.signature.viewSigned')}
          onPress={navigation.goBack}
        />
      </SuccessView>
    </Screen>
  );
}
