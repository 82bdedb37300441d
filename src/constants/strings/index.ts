import {admin} from './admin';
import {audit} from './audit';
import {auditFieldNames} from './auditFieldNames';
import {auditValueNames} from './auditValueNames';
import {auth} from './auth';
import {catalog} from './catalog';
import {channels} from './channels';
import {channelSteps} from './channelSteps';
import {chatLinks} from './chatLinks';
import {common} from './common';
import {customers} from './customers';
import {dashboard} from './dashboard';
import {deliveries} from './deliveries';
import {employees} from './employees';
import {expenses} from './expenses';
import {files} from './files';
import {home} from './home';
import {hrNotices} from './hrNotices';
import {invoices} from './invoices';
import {notifications} from './notifications';
import {orders} from './orders';
import {parties} from './parties';
import {payables} from './payables';
import {payments} from './payments';
import {payStubs} from './payStubs';
import {payStubUploads} from './payStubUploads';
import {permissions} from './permissions';
import {prices} from './prices';
import {production} from './production';
import {receipts} from './receipts';
import {reconciliation} from './reconciliation';
import {settings} from './settings';
import {spreadsheets} from './spreadsheets';
import {suppliers} from './suppliers';
import {switcher} from './switcher';
import {sync} from './sync';
import {taxes} from './taxes';
import {treasury} from './treasury';
import {withholding} from './withholding';

const catalogs = {
  admin,
  audit,
  auditFieldNames,
  auditValueNames,
  auth,
  catalog,
  channels,
  channelSteps,
  chatLinks,
  common,
  customers,
  dashboard,
  deliveries,
  employees,
  expenses,
  files,
  home,
  hrNotices,
  invoices,
  notifications,
  orders,
  parties,
  payables,
  payStubs,
  payStubUploads,
  prices,
  production,
  receipts,
  payments,
  reconciliation,
  permissions,
  settings,
  spreadsheets,
  suppliers,
  switcher,
  sync,
  taxes,
  treasury,
  withholding,
};

type Strings = {[Name in keyof typeof catalogs]: (typeof catalogs)[Name]['es']};

function selectLanguage(language: 'es' | 'en'): Strings {
  const entries = Object.entries(catalogs).map(([name, texts]) => [name, texts[language]]);
  return Object.fromEntries(entries);
}

/** A key is "<catalog>.<entry>". A catalog's `errors` translate the codes of server and form errors. */
export const strings = {es: selectLanguage('es'), en: selectLanguage('en')};
