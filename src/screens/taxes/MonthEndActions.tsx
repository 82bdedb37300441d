import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import type {TaxMonth} from '../../api/taxes';
import {Button, IconButton, useDialogs} from '../../components';
import {useMembership} from '../../hooks/useSession';
import {formatMonth} from '../../utils/dates';

/** Returns what tells one month's files from those of another month or company. */
function useFileSuffix({company_id, period}: TaxMonth): string {
  const company = useMembership().companies.find(({id}) => id === company_id);
  return `${company?.tax_id}-${period}`;
}

export function MonthFilesButton({month: query}: {month: TaxMonth}): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const suffix = useFileSuffix(query);
  const shareBook = useDownloadShare('/reports/vat-purchases');
  const shareSicore = useDownloadShare('/reports/sicore');
  const shareTaxLines = useDownloadShare('/reports/tax-lines/xlsx');
  const shareActions = {
    book: () => shareBook({query: {...query, format: 'xlsx'}}, `iva-compras-${suffix}.xlsx`),
    libroIva: () => shareBook({query: {...query, format: 'arca'}}, `libro-iva-${suffix}.zip`),
    sicore: () => shareSicore({query}, `sicore-${suffix}.txt`),
    taxLines: () => shareTaxLines({query}, `percepciones-y-retenciones-${suffix}.xlsx`),
  };

  async function chooseFile() {
    const option = await dialogs.chooseOption({
      title: t('taxes.exportFile'),
      options: (['book', 'libroIva', 'sicore', 'taxLines'] as const).map(name => ({
        value: shareActions[name],
        label: t(`taxes.files.${name}.name`),
        description: t(`taxes.files.${name}.hint`),
      })),
    });
    await option?.value();
  }

  return <IconButton icon="tray-arrow-up" label={t('taxes.exportFile')} onPress={chooseFile} />;
}

export function ShareArchiveButton({month}: {month: TaxMonth}): ReactElement {
  const {t} = useTranslation();
  const fileName = `impuestos-${useFileSuffix(month)}.zip`;
  const shareArchive = useDownloadShare('/reports/month-end/zip');
  return (
    <Button label={t('taxes.shareAll')} onPress={() => shareArchive({query: month}, fileName)} />
  );
}

export function PeriodStatusButton({
  month,
  isClosed,
}: {
  month: TaxMonth;
  isClosed: boolean;
}): ReactElement {
  const {t, i18n} = useTranslation();
  const dialogs = useDialogs();
  const closePeriod = useApiMutation('post', '/vat-periods/close');
  const reopenPeriod = useApiMutation('post', '/vat-periods/reopen');
  const title = formatMonth(month.period, i18n.language);
  const confirmLabel = t(isClosed ? 'taxes.reopen' : 'taxes.close');

  async function confirmClosing() {
    if (await dialogs.confirm({title, message: t('taxes.closeEffect'), confirmLabel})) {
      await closePeriod({body: month});
    }
  }

  async function confirmReopening() {
    const reason = await dialogs.askReason({title, message: t('taxes.reopenEffect'), confirmLabel});
    if (reason) {
      await reopenPeriod({body: {...month, reason}});
    }
  }

  return (
    <Button
      variant="outline"
      label={confirmLabel}
      onPress={isClosed ? confirmReopening : confirmClosing}
    />
  );
}
