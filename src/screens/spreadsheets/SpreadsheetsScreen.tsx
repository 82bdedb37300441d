import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '../../api/errors';
import {useDownloadShare, useFileUpload} from '../../api/files';
import {type SpreadsheetKind, useImportPreview} from '../../api/spreadsheets';
import {
  AppText,
  Button,
  FilterBand,
  Notice,
  Screen,
  ScrollBody,
  SectionTitle,
  SelectFilter,
  StatusTabs,
} from '../../components';
import {hasPermission, useDefaultCompanyId, useMembership} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {useServices} from '../../store/contexts';
import {describeError, translateErrorCode} from '../../utils/i18n';
import {ImportProgress, type ImportProgressProps} from './ImportProgress';
import {kindPermissions, listExportableKinds} from './kinds';

export function SpreadsheetsScreen({route}: ScreenProps<'Spreadsheets'>): ReactElement {
  const {t, i18n} = useTranslation();
  const membership = useMembership();
  const kinds = listExportableKinds(membership);
  const [kind, setKind] = useState(route.params?.kind ?? kinds[0]);
  const [companyId, setCompanyId] = useState(useDefaultCompanyId());
  const shareDownload = useDownloadShare('/spreadsheet-exports');
  const name = t(`spreadsheets.kinds.${kind}.name`);

  function shareSpreadsheet(template: boolean) {
    const language = i18n.language === 'en' ? 'en' : 'es';
    const fileName = template ? t('spreadsheets.templateFileName', {name}) : name;
    return shareDownload(
      {query: {kind, company_id: companyId, language, template}},
      `${fileName}.xlsx`,
    );
  }

  return (
    <Screen title={t('spreadsheets.title')} isForm>
      {membership.companies.length > 1 && (
        <FilterBand>
          <SelectFilter
            icon="domain"
            label={t('common.company')}
            options={membership.companies.map(company => ({
              value: company.id,
              label: company.legal_name,
            }))}
            value={companyId}
            onChange={setCompanyId}
          />
        </FilterBand>
      )}
      <StatusTabs
        tabs={kinds.map(value => ({value, label: t(`spreadsheets.kinds.${value}.name`)}))}
        value={kind}
        onChange={setKind}
      />
      <ScrollBody>
        {hasPermission(membership, kindPermissions[kind].manage) && (
          <>
            <SectionTitle icon="tray-arrow-down" title={t('spreadsheets.import')} />
            <AppText color="textMuted">{t(`spreadsheets.kinds.${kind}.hint`)}</AppText>
            <ImportButton key={kind} kind={kind} companyId={companyId} />
            <Button
              variant="outline"
              icon="share-variant"
              label={t('spreadsheets.shareTemplate')}
              onPress={() => shareSpreadsheet(true)}
            />
          </>
        )}
        <SectionTitle icon="tray-arrow-up" title={t('spreadsheets.export')} />
        <AppText color="textMuted">{t('spreadsheets.exportHint')}</AppText>
        <Button
          variant="outline"
          icon="file-table-outline"
          label={t('spreadsheets.exportToExcel')}
          onPress={() => shareSpreadsheet(false)}
        />
      </ScrollBody>
    </Screen>
  );
}

/** Picks a file, uploads it and opens its preview. An error stays in view, since it says how to fix the file. */
function ImportButton({kind, companyId}: {kind: SpreadsheetKind; companyId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {filePicker} = useServices();
  const uploadFile = useFileUpload();
  const previewImport = useImportPreview();
  const [progress, setProgress] = useState<ImportProgressProps>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function previewFile() {
    const [file] = await filePicker.pickDocuments({kind: 'spreadsheet', allowsMultiple: false});
    if (!file) {
      return;
    }
    setErrorMessage(undefined);
    setProgress({step: 'uploading'});
    try {
      const fileKey = await uploadFile(file, stepFraction =>
        setProgress({step: 'uploading', stepFraction}),
      );
      setProgress({step: 'checking'});
      const request = {kind, company_id: companyId, file_key: fileKey};
      navigation.navigate('ImportPreview', {
        fileName: file.name,
        request,
        preview: await previewImport(request),
      });
    } catch (error) {
      setErrorMessage(
        hasErrorCode(error, 'file_type_unsupported')
          ? translateErrorCode('spreadsheet_unreadable')
          : describeError(error),
      );
    } finally {
      setProgress(undefined);
    }
  }

  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {progress && <ImportProgress {...progress} />}
      <Button icon="file-upload-outline" label={t('spreadsheets.pickFile')} onPress={previewFile} />
    </>
  );
}
