import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type ProductionReport, useProductionReportList} from '../../api/production';
import {Badge, LedgerRow, PagedList, QueuedWriteRows} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatQuantity} from '../../utils/decimals';

/** The daily reports of orderId, or of every order, under those that wait in the sync queue. */
export function ReportList({orderId}: {orderId?: string}): ReactElement {
  const {t} = useTranslation();
  const reports = useProductionReportList(orderId);
  const queuedReports = useQueuedWrites('production_report').filter(
    write => !orderId || write.orderingKey === orderId,
  );

  return (
    <PagedList
      query={reports}
      header={<QueuedWriteRows writes={queuedReports} />}
      empty={{
        icon: 'clipboard-edit-outline',
        title: t('production.emptyReportsTitle'),
        hint: t('production.emptyReportsHint'),
      }}
      renderItem={report => <ReportRow report={report} showsOrder={!orderId} />}
    />
  );
}

function ReportRow({report, showsOrder}: {report: ProductionReport; showsOrder: boolean}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const getCompanyTag = useCompanyTag();
  const date = formatDate(report.date);
  const orderDetails = [
    date,
    t('production.orderNumber', {number: report.order_number}),
    getCompanyTag(report.company_id),
  ];

  return (
    <LedgerRow
      title={showsOrder ? report.product_name : date}
      amount={formatQuantity(report.qty, report.base_unit)}
      details={[...(showsOrder ? orderDetails : []), report.user_name, report.note]}
      badge={report.status === 'void' && <Badge tone="neutral" label={t('catalog.voided')} />}
      onPress={getRecordLink('production_report', report.id)}
    />
  );
}
