import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isRejection} from '../../api/errors';
import {useFileUpload} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import {useFileChooser} from '../../components';
import {useDefaultCompanyId} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import type {LocalFile} from '../../services/types';

interface UploadFailure {
  file: LocalFile;
  error: unknown;
}

export interface InvoiceScanner {
  upload: {fileName: string; fraction: number} | null;
  /** A file stays here until it is retried, so that a photo survives a dropped connection. */
  failures: UploadFailure[];
  scanInvoices(): Promise<void>;
  retryUpload(file: LocalFile): Promise<void>;
}

export function useInvoiceScanner(): InvoiceScanner {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const companyId = useDefaultCompanyId();
  const chooseFiles = useFileChooser();
  const uploadFile = useFileUpload();
  const createDocument = useApiMutation('post', '/documents');
  const [upload, setUpload] = useState<InvoiceScanner['upload']>(null);
  const [failures, setFailures] = useState<UploadFailure[]>([]);

  async function submitFiles(files: LocalFile[]) {
    for (const file of files) {
      const showProgress = (fraction: number) => setUpload({fileName: file.name, fraction});
      try {
        showProgress(0);
        const fileKey = await uploadFile(file, showProgress);
        const {id} = await createDocument({body: {company_id: companyId, file_key: fileKey}});
        if (files.length === 1 && navigation.isFocused()) {
          navigation.navigate('Document', {id});
        }
      } catch (error) {
        setFailures(current => [...current, {file, error}]);
      }
    }
    setUpload(null);
  }

  async function scanInvoices() {
    const files = await chooseFiles({
      title: t('invoices.scanInvoice'),
      allowsPdf: true,
      allowsMultiple: true,
    });
    setFailures(current => current.filter(({error}) => !isRejection(error)));
    await submitFiles(files);
  }

  function retryUpload(file: LocalFile) {
    setFailures(current => current.filter(failure => failure.file !== file));
    return submitFiles([file]);
  }

  return {upload, failures, scanInvoices, retryUpload};
}
