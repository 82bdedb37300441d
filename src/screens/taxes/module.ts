import type {Invoice} from '../../api/invoices';
import type {Regime, TaxMonth} from '../../api/taxes';
import type {Permission, Schemas} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {InvoiceBookFormScreen} from './InvoiceBookFormScreen';
import {MonthEndScreen} from './MonthEndScreen';
import {ReconciliationListScreen} from './ReconciliationListScreen';
import {ReconciliationScreen} from './ReconciliationScreen';
import {RegimeFormScreen} from './RegimeFormScreen';
import {RegimeListScreen} from './RegimeListScreen';
import {RegimeScreen} from './RegimeScreen';
import {TaxLineListScreen} from './TaxLineListScreen';
import {TaxProfileFormScreen} from './TaxProfileFormScreen';
import {VatBookScreen} from './VatBookScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    MonthEnd: undefined;
    VatBook: TaxMonth;
    TaxLineList: {month: TaxMonth} & Pick<Schemas['TaxTotal'], 'source' | 'kind' | 'jurisdiction'>;
    InvoiceBookForm: {invoice: Invoice};
    ReconciliationList: {companyId: string};
    Reconciliation: {id: string};
    RegimeList: undefined;
    Regime: {id: string};
    /** regime is the version from which the new one starts. */
    RegimeForm: {regime?: Regime};
    TaxProfileForm: {supplierId: string; profile: Schemas['SupplierTaxProfile']};
  }
}

const permissions: Permission[] = ['taxes.view', 'taxes.manage'];

export const taxesModule: AppModule = {
  screens: {
    MonthEnd: MonthEndScreen,
    VatBook: VatBookScreen,
    TaxLineList: TaxLineListScreen,
    InvoiceBookForm: InvoiceBookFormScreen,
    ReconciliationList: ReconciliationListScreen,
    Reconciliation: ReconciliationScreen,
    RegimeList: RegimeListScreen,
    Regime: RegimeScreen,
    RegimeForm: RegimeFormScreen,
    TaxProfileForm: TaxProfileFormScreen,
  },
  tiles: [
    {
      screen: 'MonthEnd',
      icon: 'calendar-check-outline',
      titleKey: 'taxes.title',
      isVisible: membership => hasPermission(membership, ...permissions),
    },
  ],
  recordScreens: {
    reconciliation: {screen: 'Reconciliation', permissions},
    withholding_regime: {screen: 'Regime', permissions},
  },
};
