import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, Button, Card, Notice, Screen, SuccessView} from '../../components';
import {useMembership} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../store/contexts';

/** Shows a single-use code, which the server gives only once. */
export function AccessCodeScreen({navigation, route}: ScreenProps<'AccessCode'>): ReactElement {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  const {kind, code, user} = route.params;
  const message = t(`admin.codes.${kind}.message`, {
    organization: useMembership().org_name,
    email: user.email,
    code,
  });

  return (
    <Screen title={t(`auth.${kind}.code`)} isForm>
      <SuccessView title={user.full_name} lines={[user.email]}>
        <Card>
          <AppText selectable variant="headline" color="primary" align="center">
            {code}
          </AppText>
        </Card>
        <Notice tone="info" message={t(`admin.codes.${kind}.hint`)} />
        <Button
          icon="share-variant-outline"
          label={t('admin.codes.share')}
          onPress={() => shareSheet.shareText(message)}
        />
        <Button variant="outline" label={t('common.done')} onPress={navigation.goBack} />
      </SuccessView>
    </Screen>
  );
}
