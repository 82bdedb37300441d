import {admin} from './admin';
import {audit} from './audit';
import {auditFieldNames} from './auditFieldNames';
import {auditValueNames} from './auditValueNames';
import {auth} from './auth';
import {common} from './common';
import {files} from './files';
import {home} from './home';
import {invoices} from './invoices';
import {notifications} from './notifications';
import {parties} from './parties';
import {permissions} from './permissions';
import {settings} from './settings';
import {suppliers} from './suppliers';
import {switcher} from './switcher';
import {sync} from './sync';

const catalogs = {
  admin,
  audit,
  auditFieldNames,
  auditValueNames,
  auth,
  common,
  files,
  home,
  invoices,
  notifications,
  parties,
  permissions,
  settings,
  suppliers,
  switcher,
  sync,
};

type Strings = {[Name in keyof typeof catalogs]: (typeof catalogs)[Name]['es']};

function selectLanguage(language: 'es' | 'en'): Strings {
  const entries = Object.entries(catalogs).map(([name, catalog]) => [name, catalog[language]]);
  return Object.fromEntries(entries);
}

/** A key is "<catalog>.<entry>". A catalog's `errors` translate the codes of server and form errors. */
export const strings = {es: selectLanguage('es'), en: selectLanguage('en')};
