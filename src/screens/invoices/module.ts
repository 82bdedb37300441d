import {useDocumentCountsQuery} from '../../api/documents';
import type {Schemas} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {BatchApprovalScreen} from './BatchApprovalScreen';
import {DocumentScreen} from './DocumentScreen';
import {InboxScreen} from './InboxScreen';
import {InvoiceListScreen} from './InvoiceListScreen';
import {InvoiceScreen} from './InvoiceScreen';
import {ManualInvoiceScreen} from './ManualInvoiceScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Inbox: undefined;
    BatchApproval: undefined;
    Document: {id: string};
    InvoiceList: {supplierId: string} | undefined;
    Invoice: {id: string};
    ManualInvoice: {companyId: string; fields: Schemas['InvoiceFields']} | undefined;
  }
}

export const invoicesModule: AppModule = {
  screens: {
    Inbox: InboxScreen,
    BatchApproval: BatchApprovalScreen,
    Document: DocumentScreen,
    InvoiceList: InvoiceListScreen,
    Invoice: InvoiceScreen,
    ManualInvoice: ManualInvoiceScreen,
  },
  tiles: [
    {
      screen: 'Inbox',
      icon: 'file-document-check-outline',
      titleKey: 'invoices.inboxTitle',
      tabTitleKey: 'invoices.tabTitle',
      isVisible: membership => hasPermission(membership, 'invoices.view', 'invoices.create'),
      useBadgeCount: () => useDocumentCountsQuery().data?.to_review,
    },
  ],
  firstStepScreens: {document: 'Inbox'},
  recordScreens: {
    document: {screen: 'Document', permissions: ['invoices.view', 'invoices.create']},
    invoice: {screen: 'Invoice', permissions: ['invoices.view']},
  },
};
