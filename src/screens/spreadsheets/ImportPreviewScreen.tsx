import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {ImportResult} from '../../api/spreadsheets';
import {
  ActionBar,
  Button,
  FilterBand,
  FilterRow,
  Screen,
  ScrollBody,
  SuccessView,
} from '../../components';
import {useCompanyName} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {ImportProgress} from './ImportProgress';
import {ImportRows} from './ImportRows';

export function ImportPreviewScreen({
  navigation,
  route,
}: ScreenProps<'ImportPreview'>): ReactElement {
  const {t} = useTranslation();
  const getCompanyName = useCompanyName();
  const {fileName, request, preview} = route.params;
  const importSpreadsheet = useApiMutation('post', '/spreadsheet-imports');
  const [isSaving, setIsSaving] = useState(false);
  const [result, setResult] = useState<ImportResult>();
  const canImport =
    preview.refused_count === 0 && preview.created_count + preview.updated_count > 0;
  const title = t('spreadsheets.importTitle', {
    name: t(`spreadsheets.kinds.${request.kind}.name`).toLowerCase(),
  });

  async function saveImport() {
    setIsSaving(true);
    try {
      setResult(await importSpreadsheet({body: request}));
    } finally {
      setIsSaving(false);
    }
  }

  if (result) {
    return (
      <Screen title={title} isForm>
        <SuccessView
          title={t('spreadsheets.imported')}
          lines={[
            t('spreadsheets.createdCount', {count: result.created_count}),
            t('spreadsheets.updatedCount', {count: result.updated_count}),
          ]}>
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </SuccessView>
      </Screen>
    );
  }
  return (
    <Screen title={title} isForm>
      <FilterBand>
        <FilterRow icon="file-table-outline" label={t('spreadsheets.file')} value={fileName} />
        <FilterRow
          icon="domain"
          label={t('common.company')}
          value={getCompanyName(request.company_id) ?? ''}
        />
      </FilterBand>
      {isSaving ? (
        <ScrollBody>
          <ImportProgress step="saving" />
        </ScrollBody>
      ) : (
        <ImportRows preview={preview} />
      )}
      <ActionBar>
        {canImport ? (
          <Button variant="success" label={t('spreadsheets.importAll')} onPress={saveImport} />
        ) : (
          <Button
            variant="outline"
            label={t('spreadsheets.pickAnotherFile')}
            onPress={navigation.goBack}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
