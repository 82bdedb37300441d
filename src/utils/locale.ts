import type {DeviceLocale} from '../services/types';

let deviceLocale: DeviceLocale = {languageTag: 'es-AR', decimalSeparator: ','};

/** Sets the locale in which dates and numbers are written, whatever the app's language. */
export function setDeviceLocale(locale: DeviceLocale): void {
  deviceLocale = locale;
}

export function getDeviceLocale(): DeviceLocale {
  return deviceLocale;
}
