import type {ComponentType, ReactElement} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {KeyboardTypeOptions} from 'react-native';

import type {ChannelKind} from '../../api/channels';
import {CheckboxField, FieldRow, PasswordField, TextField} from '../../components';
import type {ChannelValues} from './channelSchema';

interface FieldsProps {
  control: Control<ChannelValues>;
}

/** The fields that each kind of channel asks for. */
export const fieldsByKind: Record<ChannelKind, ComponentType<FieldsProps>> = {
  email: EmailFields,
  whatsapp: WhatsAppFields,
  telegram: TelegramFields,
  marketplace: MarketplaceFields,
};

function EmailFields({control}: FieldsProps): ReactElement {
  return (
    <>
      <SettingField control={control} name="username" keyboardType="email-address" />
      <CredentialField control={control} name="password" />
      <SettingField control={control} name="host" keyboardType="url" />
      <FieldRow>
        <SettingField control={control} name="port" keyboardType="number-pad" />
        <SettingField control={control} name="mailbox" />
      </FieldRow>
    </>
  );
}

function WhatsAppFields({control}: FieldsProps): ReactElement {
  return (
    <>
      <SettingField control={control} name="phone_number_id" keyboardType="number-pad" />
      <SettingField control={control} name="business_account_id" keyboardType="number-pad" />
      <CredentialField control={control} name="access_token" />
      <CredentialField control={control} name="app_secret" />
      <SettingField control={control} name="template_name" />
      <SettingField control={control} name="template_language" />
      <OptionField control={control} name="omits_replies" />
    </>
  );
}

function TelegramFields({control}: FieldsProps): ReactElement {
  return (
    <>
      <CredentialField control={control} name="bot_token" />
      <OptionField control={control} name="uses_polling" />
      <OptionField control={control} name="omits_replies" />
    </>
  );
}

function MarketplaceFields({control}: FieldsProps): ReactElement {
  return (
    <>
      <SettingField control={control} name="client_id" keyboardType="number-pad" />
      <CredentialField control={control} name="client_secret" />
    </>
  );
}

function SettingField({
  control,
  name,
  keyboardType,
}: FieldsProps & {name: keyof ChannelValues['settings']; keyboardType?: KeyboardTypeOptions}) {
  const {t} = useTranslation();
  return (
    <TextField
      control={control}
      name={`settings.${name}`}
      label={t(`channels.fields.${name}`)}
      keyboardType={keyboardType}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

function CredentialField({
  control,
  name,
}: FieldsProps & {name: keyof ChannelValues['credentials']}) {
  const {t} = useTranslation();
  const isSaved = useWatch({control, name: 'isSaved'});
  return (
    <PasswordField
      control={control}
      name={`credentials.${name}`}
      label={t(`channels.fields.${name}`)}
      hint={isSaved ? t('channels.hints.savedCredential') : undefined}
      autoComplete="off"
    />
  );
}

function OptionField({control, name}: FieldsProps & {name: 'uses_polling' | 'omits_replies'}) {
  const {t} = useTranslation();
  return (
    <CheckboxField
      control={control}
      name={`settings.${name}`}
      label={t(`channels.fields.${name}`)}
      hint={t(`channels.hints.${name}`)}
    />
  );
}
