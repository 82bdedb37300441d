import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFileUpload} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import {FormScreen, SectionTitle, useAppForm} from '../../components';
import {useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {PdfFilesField} from './PdfFilesField';
import {PeriodField, StubTitleField} from './PeriodFields';
import {buildStubFilesDefaults, stubFilesSchema, type StubFilesValues} from './stubFilesSchema';

/** Adds one employee's stub from a PDF that is kept unchanged. */
export function PayStubFormScreen({navigation, route}: ScreenProps<'PayStubForm'>): ReactElement {
  const {t} = useTranslation();
  const {employee} = route.params;
  const uploadFile = useFileUpload();
  const createStub = useApiMutation('post', '/pay-stubs');
  const form = useAppForm(stubFilesSchema, buildStubFilesDefaults(useToday()));

  async function saveStub({files: [file], ...fields}: StubFilesValues) {
    const {id} = await createStub({
      body: {...fields, employee_id: employee.id, file_key: await uploadFile(file)},
    });
    navigation.replace('PayStub', {id});
  }

  return (
    <FormScreen title={t('payStubs.create')} form={form} onSubmit={saveStub}>
      <SectionTitle icon="badge-account-outline" title={employee.full_name} />
      <PeriodField control={form.control} name="period" />
      <StubTitleField control={form.control} name="title" />
      <PdfFilesField
        control={form.control}
        name="files"
        label={t('employees.documents.file')}
        hint={t('payStubs.fileHint')}
      />
    </FormScreen>
  );
}
