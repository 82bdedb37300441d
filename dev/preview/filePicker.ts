import type {FilePicker, LocalFile} from '../../src/services/types';

/** Defined in vite.config.mts. */
declare const SAMPLE_FILE_NAMES: string[];

const extensions = {
  photo: ['.jpg', '.jpeg', '.png', '.webp'],
  pdf: ['.pdf'],
  spreadsheet: ['.xlsx', '.csv', '.zip'],
};

const pickPhoto = async () => (await showFileDialog(extensions.photo, false))[0] ?? null;

export const filePicker: FilePicker = {
  takePhoto: pickPhoto,
  pickPhoto,
  pickDocuments: ({kind, allowsMultiple}) => showFileDialog(extensions[kind], allowsMultiple),
};

/** Offers the demo's sample files, and any file of this computer. */
function showFileDialog(
  acceptedExtensions: string[],
  allowsMultiple: boolean,
): Promise<LocalFile[]> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const appendElement = <Tag extends keyof HTMLElementTagNameMap>(
    tag: Tag,
    properties: object,
  ): HTMLElementTagNameMap[Tag] =>
    dialog.appendChild(Object.assign(document.createElement(tag), properties));

  return new Promise(resolve => {
    function closeDialog(files: File[]) {
      dialog.remove();
      resolve(
        files.map(file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          contentType: file.type,
        })),
      );
    }

    async function pickSample(name: string) {
      const blob = await (await fetch(`/${name}`)).blob();
      closeDialog([new File([blob], name, {type: blob.type})]);
    }

    appendElement('strong', {textContent: 'Archivos de muestra'});
    for (const name of SAMPLE_FILE_NAMES) {
      if (acceptedExtensions.some(extension => name.endsWith(extension))) {
        appendElement('button', {textContent: name, onclick: () => pickSample(name)});
      }
    }
    const input = appendElement('input', {
      type: 'file',
      accept: acceptedExtensions.join(),
      multiple: allowsMultiple,
    });
    input.onchange = () => closeDialog([...(input.files ?? [])]);
    appendElement('button', {textContent: 'Cancelar', onclick: () => closeDialog([])});
    dialog.oncancel = () => closeDialog([]);
    dialog.showModal();
  });
}
