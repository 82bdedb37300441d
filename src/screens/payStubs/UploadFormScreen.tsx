import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useFileUpload} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import {CompanyField, FormScreen, SectionTitle, useAppForm} from '../../components';
import {useDefaultCompanyId, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildTextSchema, yup} from '../../utils/validation';
import {LabelledProgress} from './LabelledProgress';
import {PdfFilesField} from './PdfFilesField';
import {PeriodField, StubTitleField} from './PeriodFields';
import {buildStubFilesDefaults, stubFilesSchema} from './stubFilesSchema';

const uploadSchema = stubFilesSchema.shape({company_id: buildTextSchema().required()});

export function UploadFormScreen({navigation}: ScreenProps<'PayStubUploadForm'>): ReactElement {
  const {t} = useTranslation();
  const uploadFile = useFileUpload();
  const createUpload = useApiMutation('post', '/pay-stub-uploads');
  const form = useAppForm(uploadSchema, {
    ...buildStubFilesDefaults(useToday()),
    company_id: useDefaultCompanyId(),
  });
  const [progress, setProgress] = useState<number>();
  // After a lost connection, a second attempt uploads only the remaining files.
  const keysByUri = useRef(new Map<string, string>()).current;

  async function submitFiles({files, ...fields}: yup.InferType<typeof uploadSchema>) {
    const fileKeys = new Set<string>();
    try {
      for (const [index, file] of files.entries()) {
        setProgress(index / files.length);
        const key =
          keysByUri.get(file.uri) ??
          (await uploadFile(file, fraction => setProgress((index + fraction) / files.length)));
        keysByUri.set(file.uri, key);
        fileKeys.add(key);
      }
    } finally {
      setProgress(undefined);
    }
    const {id} = await createUpload({body: {...fields, file_keys: [...fileKeys]}});
    navigation.replace('PayStubUpload', {id});
  }

  return (
    <FormScreen
      title={t('payStubUploads.title')}
      form={form}
      submitLabel={t('payStubUploads.submit')}
      summary={
        progress !== undefined && (
          <LabelledProgress label={t('payStubUploads.uploading')} fraction={progress} />
        )
      }
      onSubmit={submitFiles}>
      <SectionTitle icon="file-upload-outline" title={t('payStubUploads.payroll')} />
      <CompanyField control={form.control} name="company_id" />
      <PeriodField control={form.control} name="period" />
      <StubTitleField control={form.control} name="title" />
      <PdfFilesField
        control={form.control}
        name="files"
        label={t('payStubUploads.files')}
        hint={t('payStubUploads.filesHint')}
        allowsMultiple
      />
    </FormScreen>
  );
}
