import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {type ProductionReport, useProductionReportQuery} from '../../api/production';
import {ActionBar, AppText, Card, DetailRow, QueryView, Screen, ScrollBody} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatQuantity} from '../../utils/decimals';
import {useStockWarnings} from '../catalog/useStockWarnings';
import {VoidButton, VoidNotice} from '../treasury/VoidControls';

export function ProductionReportScreen({route}: ScreenProps<'ProductionReport'>): ReactElement {
  const {t} = useTranslation();
  const {showOutcome} = useStockWarnings();
  const {id} = route.params;
  const query = useProductionReportQuery(id);
  const canVoid = useHasPermission('production.void');
  const voidReport = useApiMutation('post', '/production-reports/{id}/void');

  async function submitVoid(reason: string, version: number) {
    const {warnings} = await voidReport({path: {id}, body: {reason, version}});
    showOutcome(t('production.reportVoided'), warnings);
  }

  return (
    <Screen title={t('production.report')} record={{entity: 'production_report', id}}>
      <QueryView query={query}>
        {report => (
          <>
            <ReportDetails report={report} />
            <ActionBar>
              {canVoid && report.status === 'posted' && (
                <VoidButton
                  title={t('production.report')}
                  effect={t('production.voidReportEffect', {
                    name: report.product_name,
                    qty: formatQuantity(report.qty, report.base_unit),
                  })}
                  onVoid={reason => submitVoid(reason, report.version)}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ReportDetails({report}: {report: ProductionReport}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();

  return (
    <ScrollBody>
      <VoidNotice reason={report.void_reason} />
      <Card>
        <AppText variant="headline">{report.product_name}</AppText>
        <DetailRow
          label={t('production.producedQty')}
          value={formatQuantity(report.qty, report.base_unit)}
        />
        <DetailRow label={t('common.date')} value={formatDate(report.date)} />
        <DetailRow label={t('production.reportedBy')} value={report.user_name} />
        <DetailRow label={t('common.note')} value={report.note} />
        <DetailRow
          label={t('production.order')}
          value={t('orders.number', {number: report.order_number})}
          onPress={getRecordLink('production_order', report.order_id)}
        />
      </Card>
    </ScrollBody>
  );
}
