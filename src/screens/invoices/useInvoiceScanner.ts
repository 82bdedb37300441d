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
  pages: LocalFile[];
  error: unknown;
}

export interface InvoiceScanner {
  upload: {fileName: string; fraction: number} | null;
  /** A file stays here until it is retried, so that a photo survives a dropped connection. */
  failures: UploadFailure[];
  scanInvoices(): Promise<void>;
  retryUpload(pages: LocalFile[]): Promise<void>;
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

  /** Creates one document, and returns its id unless it fails. */
  async function submitPages(pages: LocalFile[]): Promise<string | undefined> {
    try {
      const keys: string[] = [];
      for (const page of pages) {
        const showProgress = (fraction: number) => setUpload({fileName: page.name, fraction});
        showProgress(0);
        keys.push(await uploadFile(page, showProgress));
      }
      const [file_key, ...additional_file_keys] = keys;
      return (await createDocument({body: {company_id: companyId, file_key, additional_file_keys}}))
        .id;
    } catch (error) {
      setFailures(current => [...current, {pages, error}]);
      return undefined;
    } finally {
      setUpload(null);
    }
  }

  async function submitAndOpen(pages: LocalFile[]) {
    const id = await submitPages(pages);
    if (id && navigation.isFocused()) {
      navigation.navigate('Document', {id});
    }
  }

  async function scanInvoices() {
    const files = await chooseFiles({
      title: t('invoices.scanInvoice'),
      allowsPdf: true,
      allowsMultiple: true,
    });
    setFailures(current => current.filter(({error}) => !isRejection(error)));
    if (files.length === 1 || files[0]?.contentType.startsWith('image/')) {
      await submitAndOpen(files);
    } else {
      for (const file of files) {
        await submitPages([file]);
      }
    }
  }

  function retryUpload(pages: LocalFile[]) {
    setFailures(current => current.filter(failure => failure.pages !== pages));
    return submitAndOpen(pages);
  }

  return {upload, failures, scanInvoices, retryUpload};
}
