import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCleanDocumentsQuery, useDocumentCountsQuery, useDocumentList} from '../../api/documents';
import type {Schemas} from '../../api/types';
import {
  ActionBar,
  Button,
  CompanyFilter,
  FilterBand,
  IconButton,
  Notice,
  PagedList,
  Screen,
  SearchBox,
  SelectFilter,
  StatusTabs,
} from '../../components';
import {useHasPermission, useStoredFilter} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {DocumentCard} from './DocumentCard';
import {UploadStatus} from './UploadStatus';
import {useInvoiceScanner} from './useInvoiceScanner';

type Status = Schemas['DocumentStatus'];
type Channel = Schemas['DocumentChannel'];

const statuses: Status[] = [
  'to_review',
  'failed',
  'received',
  'extracting',
  'approved',
  'rejected',
];
const channels: Channel[] = ['camera', 'email', 'whatsapp', 'telegram', 'marketplace'];

export function InboxScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canView = useHasPermission('invoices.view');
  const canScan = useHasPermission('invoices.create');
  const canApprove = useHasPermission('invoices.approve');

  const [status, setStatus] = useStoredFilter<Status>('inbox.status');
  const [channel, setChannel] = useStoredFilter<Channel>('inbox.channel');
  const [search, setSearch] = useState('');
  const documents = useDocumentList({status, channel, search});
  const counts: Partial<Record<Status, number>> = useDocumentCountsQuery({channel}).data ?? {};
  const cleanCount = useCleanDocumentsQuery().data?.length ?? 0;
  const scanner = useInvoiceScanner();

  return (
    <Screen
      title={t('invoices.inboxTitle')}
      actions={
        canView && (
          <IconButton
            icon="book-open-outline"
            label={t('invoices.registeredTitle')}
            onPress={() => navigation.navigate('InvoiceList')}
          />
        )
      }>
      <FilterBand>
        <CompanyFilter />
        <SelectFilter<Channel | undefined>
          icon="tray-arrow-down"
          label={t('invoices.channel')}
          options={[
            {value: undefined, label: t('invoices.allChannels')},
            ...channels.map(value => ({value, label: t(`invoices.channels.${value}`)})),
          ]}
          value={channel}
          onChange={setChannel}
        />
      </FilterBand>
      <StatusTabs<Status | undefined>
        tabs={[
          {value: undefined, label: t('invoices.all')},
          ...statuses.map(value => ({
            value,
            label: t(`invoices.statuses.${value}`),
            count: counts[value],
          })),
        ]}
        value={status}
        onChange={setStatus}
      />
      <SearchBox placeholder={t('invoices.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={documents}
        layout="cards"
        header={
          canApprove && cleanCount > 1 ? (
            <Notice
              tone="success"
              message={t('invoices.cleanCount', {cleanCount})}
              action={{
                label: t('invoices.batchTitle'),
                onPress: () => navigation.navigate('BatchApproval'),
              }}
            />
          ) : null
        }
        isFiltered={Boolean(search || status || channel)}
        empty={{
          icon: 'file-document-outline',
          title: t('invoices.emptyTitle'),
          hint: t('invoices.emptyHint'),
          action: canScan && {label: t('invoices.scanInvoice'), onPress: scanner.scanInvoices},
        }}
        renderItem={document => (
          <DocumentCard
            document={document}
            onPress={() => navigation.navigate('Document', {id: document.id})}
          />
        )}
      />
      <UploadStatus scanner={scanner} />
      <ActionBar>
        {canApprove && (
          <Button
            variant="outline"
            label={t('invoices.enterManually')}
            onPress={() => navigation.navigate('ManualInvoice')}
          />
        )}
        {canScan && (
          <Button icon="camera-outline" label={t('invoices.scan')} onPress={scanner.scanInvoices} />
        )}
      </ActionBar>
    </Screen>
  );
}
