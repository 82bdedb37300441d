import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFileUpload} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import {
  AttachmentField,
  CheckboxField,
  DateField,
  FormScreen,
  SectionTitle,
  TextField,
  useAppForm,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import type {LocalFile} from '../../services/types';
import {buildTextSchema, yup} from '../../utils/validation';

function buildDocumentSchema(requiresFile: boolean) {
  return yup.object({
    title: buildTextSchema().required(),
    expires_on: buildTextSchema(),
    file: yup
      .mixed<LocalFile>()
      .nullable()
      .test('file', 'required', file => Boolean(file) || !requiresFile),
    archived: yup.boolean().required(),
  });
}

type DocumentValues = yup.InferType<ReturnType<typeof buildDocumentSchema>>;

export function EmployeeDocumentFormScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeDocumentForm'>): ReactElement {
  const {t} = useTranslation();
  const {employeeId, document} = route.params;
  const uploadFile = useFileUpload();
  const createDocument = useApiMutation('post', '/employee-documents');
  const updateDocument = useApiMutation('patch', '/employee-documents/{id}');
  const form = useAppForm(buildDocumentSchema(!document), {
    title: document?.title ?? '',
    expires_on: document?.expires_on ?? '',
    file: null,
    archived: document?.archived ?? false,
  });
  const {control} = form;

  async function saveDocument({title, expires_on, file, archived}: DocumentValues) {
    const file_key = file ? await uploadFile(file) : undefined;
    if (document) {
      const {id, version} = document;
      await updateDocument({
        path: {id},
        body: {title, file_key, expires_on: expires_on || null, archived, version},
      });
    } else {
      await createDocument({
        body: {
          employee_id: employeeId,
          title,
          file_key: file_key!,
          expires_on: expires_on || undefined,
        },
      });
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(document ? 'employees.documents.renew' : 'employees.documents.create')}
      form={form}
      onSubmit={saveDocument}>
      <SectionTitle icon="file-certificate-outline" title={t('employees.documents.document')} />
      <TextField control={control} name="title" label={t('employees.documents.title')} />
      <DateField
        control={control}
        name="expires_on"
        label={t('employees.documents.expiresOn')}
        hint={t('employees.documents.expiresOnHint')}
        isClearable
      />
      <AttachmentField
        control={control}
        name="file"
        label={t('employees.documents.file')}
        hint={document && t('employees.documents.replaceHint')}
        allowsPdf
      />
      {document && (
        <CheckboxField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('employees.documents.archiveHint')}
        />
      )}
    </FormScreen>
  );
}
