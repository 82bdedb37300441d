import type {Channel, ChannelKind} from '../../api/channels';
import type {Schemas} from '../../api/types';
import {buildChoiceSchema, buildIntegerSchema, buildTextSchema, yup} from '../../utils/validation';

/** Makes schema required for channels of kind. A saved channel keeps the credentials that are left empty. */
function requireFor(kind: ChannelKind, schema: yup.StringSchema<string>): yup.StringSchema<string> {
  return schema.test('requiredForKind', 'required', (value, {from = [], path}) => {
    const form = from[from.length - 1].value;
    const isKept = form.isSaved && path.startsWith('credentials.');
    return form.kind !== kind || isKept || value !== '';
  });
}

const numericIdSchema = buildTextSchema(30).matches(/^\d*$/, 'invalid_number');

export const channelSchema = yup.object({
  kind: buildChoiceSchema<ChannelKind>(),
  isSaved: yup.boolean().defined(),
  company_id: buildTextSchema().required(),
  serves_all_companies: yup.boolean().defined(),
  settings: yup.object({
    host: requireFor('email', buildTextSchema(253)),
    port: buildIntegerSchema(1, 65535),
    username: requireFor('email', buildTextSchema()),
    mailbox: buildTextSchema(),
    phone_number_id: requireFor('whatsapp', numericIdSchema),
    business_account_id: requireFor('whatsapp', numericIdSchema),
    template_name: buildTextSchema(),
    template_language: buildTextSchema(),
    uses_polling: yup.boolean().defined(),
    omits_replies: yup.boolean().defined(),
    client_id: requireFor('marketplace', numericIdSchema),
  }),
  credentials: yup.object({
    password: requireFor('email', buildTextSchema()),
    access_token: requireFor('whatsapp', buildTextSchema(1000)),
    app_secret: requireFor('whatsapp', buildTextSchema()),
    bot_token: requireFor('telegram', buildTextSchema()),
    client_secret: requireFor('marketplace', buildTextSchema()),
  }),
});

export type ChannelValues = yup.InferType<typeof channelSchema>;

export function buildFormValues(
  kind: ChannelKind,
  companyId: string,
  channel?: Channel,
): ChannelValues {
  return {
    kind,
    isSaved: channel !== undefined,
    company_id: companyId,
    serves_all_companies: channel?.serves_all_companies ?? true,
    settings: {
      host: '',
      username: '',
      mailbox: 'INBOX',
      phone_number_id: '',
      business_account_id: '',
      template_name: 'recibo_de_sueldo',
      template_language: 'es_AR',
      uses_polling: false,
      omits_replies: false,
      client_id: '',
      ...channel?.settings,
      port: String(channel?.settings.port ?? 993),
    },
    credentials: {password: '', access_token: '', app_secret: '', bot_token: '', client_secret: ''},
  };
}

export function buildRequestFields({
  settings,
  credentials,
  serves_all_companies,
}: ChannelValues): Omit<Schemas['ChannelCreation'], 'company_id' | 'kind'> {
  return {
    serves_all_companies,
    settings: omitEmptyValues({...settings, port: Number(settings.port)}),
    credentials: omitEmptyValues(credentials),
  };
}

function omitEmptyValues<Values extends object>(values: Values): Partial<Values> {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value)) as Partial<Values>;
}
