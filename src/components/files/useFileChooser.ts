import {useTranslation} from 'react-i18next';

import {CameraUnavailableError, type LocalFile} from '../../services/types';
import {useServices} from '../../store/contexts';
import {describeError} from '../../utils/i18n';
import type {Option} from '../dialogs/OptionSheet';
import {useDialogs} from '../dialogs/useDialogs';

interface FileRequest {
  title: string;
  allowsPdf: boolean;
  /** Offers several PDF files at once, and several photos as the pages of one document. */
  allowsMultiple?: boolean;
}

type Source = 'camera' | 'gallery' | 'pdf' | 'pages';

const MAX_PAGE_COUNT = 20;

/** Returns a function that offers the camera, the gallery and PDF files, and resolves to the chosen files. */
export function useFileChooser(): (request: FileRequest) => Promise<LocalFile[]> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {filePicker} = useServices();

  async function pickFromSource(source: Source, allowsMultiple: boolean): Promise<LocalFile[]> {
    if (source === 'pages') {
      return pickPages();
    }
    if (source === 'pdf') {
      return filePicker.pickDocuments({kind: 'pdf', allowsMultiple});
    }
    const photo = await (source === 'camera' ? filePicker.takePhoto() : filePicker.pickPhoto());
    return photo ? [photo] : [];
  }

  async function pickPages(): Promise<LocalFile[]> {
    const pages: LocalFile[] = [];
    do {
      pages.push(
        ...(await chooseFiles({
          title: t('files.page', {pageNumber: pages.length + 1}),
          allowsPdf: false,
        })),
      );
    } while (
      pages.length > 0 &&
      pages.length < MAX_PAGE_COUNT &&
      (await dialogs.confirm({
        title: t('files.page', {pageNumber: pages.length}),
        message: t('files.anotherPageQuestion'),
        confirmLabel: t('files.anotherPage'),
        cancelLabel: t('common.done'),
      }))
    );
    return pages;
  }

  async function chooseFiles(request: FileRequest, cameraProblem?: string): Promise<LocalFile[]> {
    const options: Option<Source>[] = [
      {
        value: 'camera',
        label: t('files.takePhoto'),
        icon: 'camera-outline',
        description: cameraProblem,
      },
      {value: 'gallery', label: t('files.pickPhoto'), icon: 'image-outline'},
    ];
    if (request.allowsPdf) {
      options.push({value: 'pdf', label: t('files.pickPdf'), icon: 'file-pdf-box'});
    }
    if (request.allowsMultiple) {
      options.push({value: 'pages', label: t('files.pickPages'), icon: 'image-multiple-outline'});
    }

    const source = await dialogs.chooseOption({title: request.title, options});
    try {
      return source ? await pickFromSource(source.value, request.allowsMultiple ?? false) : [];
    } catch (error) {
      if (error instanceof CameraUnavailableError) {
        return chooseFiles(request, describeError(error));
      }
      throw error;
    }
  }

  return chooseFiles;
}
