const es = {
  takePhoto: 'Sacar una foto',
  pickPhoto: 'Elegir de la galería',
  pickPdf: 'Subir un PDF',
  pickPages: 'Fotos de varias hojas',
  page: 'Hoja {{pageNumber}}',
  anotherPageQuestion: '¿Tiene otra hoja?',
  anotherPage: 'Otra hoja',
  attachPhoto: 'Adjuntar foto',
  attachFile: 'Adjuntar foto o PDF',
  previewFailed: 'No se puede mostrar este archivo.',
  errors: {
    camera_unavailable:
      'Sin acceso a la cámara. Habilitalo en los ajustes del teléfono o subí un archivo.',
    file_empty: 'El archivo está vacío.',
    file_too_large: 'El archivo supera los 20 MB.',
    file_type_unsupported: 'Ese tipo de archivo no se admite acá.',
    file_corrupt: 'El archivo está dañado y no se puede abrir.',
    file_encrypted: 'El PDF está protegido con contraseña.',
    image_too_large: 'La imagen supera los 65 megapíxeles.',
    too_many_pages: 'El PDF supera las 1.000 páginas.',
    link_expired: 'El enlace al archivo venció. Reintentá.',
  },
};

const en: typeof es = {
  takePhoto: 'Take a photo',
  pickPhoto: 'Choose from the gallery',
  pickPdf: 'Upload a PDF',
  pickPages: 'Photos of several pages',
  page: 'Page {{pageNumber}}',
  anotherPageQuestion: 'Is there another page?',
  anotherPage: 'Another page',
  attachPhoto: 'Attach a photo',
  attachFile: 'Attach a photo or PDF',
  previewFailed: 'This file cannot be shown.',
  errors: {
    camera_unavailable:
      'No access to the camera. Allow it in the phone’s settings, or upload a file.',
    file_empty: 'The file is empty.',
    file_too_large: 'The file is larger than 20 MB.',
    file_type_unsupported: 'That type of file is not accepted here.',
    file_corrupt: 'The file is damaged and cannot be opened.',
    file_encrypted: 'The PDF is protected by a password.',
    image_too_large: 'The image is larger than 65 megapixels.',
    too_many_pages: 'The PDF has more than 1,000 pages.',
    link_expired: 'The link to the file has expired. Retry.',
  },
};

export const files = {es, en};
