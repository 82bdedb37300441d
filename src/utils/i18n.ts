import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {ApiError} from '../api/errors';
import {strings} from '../constants/strings';
import {CameraUnavailableError} from '../services/types';
import type {Language} from '../store/preferences';
import {getDeviceLocale} from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof strings.es};
  }
}

i18next.use(initReactI18next).init({
  lng: 'es',
  resources: {es: {translation: strings.es}, en: {translation: strings.en}},
  interpolation: {escapeValue: false},
  initAsync: false,
});

/** Without language, an English device gets English and any other Spanish. */
export async function setLanguage(language?: Language): Promise<void> {
  const deviceLanguage = getDeviceLocale().languageTag.startsWith('en') ? 'en' : 'es';
  await i18next.changeLanguage(language ?? deviceLanguage);
}

/** Translates the code of a server or form error from the `errors` of whichever module has it. */
export function translateErrorCode(code: string, details?: Record<string, string>): string {
  const keys = Object.keys(strings.es).map(moduleName => `${moduleName}.errors.${code}`);
  return i18next.t(keys, {replace: details, defaultValue: i18next.t('common.errors.unexpected')});
}

export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return translateErrorCode(error.code, error.details);
  }
  if (error instanceof CameraUnavailableError) {
    return translateErrorCode('camera_unavailable');
  }
  console.error(error);
  return translateErrorCode('unexpected');
}
