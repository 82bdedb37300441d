import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useStoredFileShare} from '../../api/files';
import {useEmployeeDocumentQuery} from '../../api/hr';
import {ActionBar, Button, FilePreview, LedgerRow, QueryView, Screen} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {ExpiryBadge} from './ExpiryBadge';

export function EmployeeDocumentScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeDocument'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useEmployeeDocumentQuery(id);
  const canManage = useHasPermission('hr.manage');
  const shareFile = useStoredFileShare();

  return (
    <Screen title={t('employees.documents.document')} record={{entity: 'employee_document', id}}>
      <QueryView query={query}>
        {document => (
          <>
            <LedgerRow
              title={document.title}
              details={[
                document.employee_name,
                document.archived && t('employees.documents.archived'),
              ]}
              badge={<ExpiryBadge expiresOn={document.expires_on} />}
            />
            <FilePreview fileKey={document.file_key} />
            <ActionBar>
              <Button
                variant="outline"
                icon="share-variant"
                label={t('common.share')}
                onPress={() => shareFile(document.file_key)}
              />
              {canManage && (
                <Button
                  label={t('employees.documents.renew')}
                  onPress={() =>
                    navigation.navigate('EmployeeDocumentForm', {
                      employeeId: document.employee_id,
                      document,
                    })
                  }
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
