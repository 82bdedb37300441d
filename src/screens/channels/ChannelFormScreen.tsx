import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {CheckboxField, CompanyField, FormScreen, SectionTitle, useAppForm} from '../../components';
import {useDefaultCompanyId, useMembership} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../store/contexts';
import {fieldsByKind} from './ChannelFields';
import {channelIcons} from './channelIcons';
import {
  buildFormValues,
  buildRequestFields,
  channelSchema,
  type ChannelValues,
} from './channelSchema';
import {SetupSteps, SetupValue} from './SetupHelp';

export function ChannelFormScreen({navigation, route}: ScreenProps<'ChannelForm'>): ReactElement {
  const {t} = useTranslation();
  const {kind, channel} = route.params;
  const {apiUrl} = useServices();
  const hasSeveralCompanies = useMembership().companies.length > 1;
  const createChannel = useApiMutation('post', '/channels', {hasSecret: true});
  const updateChannel = useApiMutation('patch', '/channels/{id}', {hasSecret: true});
  const form = useAppForm(channelSchema, buildFormValues(kind, useDefaultCompanyId(), channel));
  const {control} = form;
  const Fields = fieldsByKind[kind];

  async function saveChannel(values: ChannelValues) {
    const fields = buildRequestFields(values);
    if (channel) {
      await updateChannel({path: {id: channel.id}, body: {...fields, version: channel.version}});
      navigation.goBack();
    } else {
      const {id} = await createChannel({body: {...fields, kind, company_id: values.company_id}});
      navigation.replace('Channel', {id});
    }
  }

  return (
    <FormScreen
      title={t(channel ? 'channels.editTitle' : 'channels.connectTitle', {
        service: t(`invoices.channels.${kind}`),
      })}
      form={form}
      submitLabel={t(channel ? 'common.save' : 'channels.connect')}
      onSubmit={saveChannel}>
      <SectionTitle icon="format-list-numbered" title={t('channels.stepsTitle')} />
      <SetupSteps steps={t(`channelSteps.${kind}`, {returnObjects: true})} />
      {kind === 'marketplace' && (
        <SetupValue
          label={t('channels.redirectUrl')}
          value={channel?.callback_url ?? `${apiUrl}/oauth/mercadolibre`}
        />
      )}
      <SectionTitle icon={channelIcons[kind]} title={t('channels.fields.settings')} />
      <Fields control={control} />
      {!channel && <CompanyField control={control} name="company_id" />}
      {hasSeveralCompanies && (
        <CheckboxField
          control={control}
          name="serves_all_companies"
          label={t('channels.fields.serves_all_companies')}
          hint={t('channels.hints.serves_all_companies')}
        />
      )}
    </FormScreen>
  );
}
