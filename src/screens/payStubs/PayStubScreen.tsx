import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useStoredFileShare} from '../../api/files';
import {type PayStub, usePayStubQuery} from '../../api/payStubs';
import {
  AppText,
  Button,
  DetailRow,
  FilePreview,
  IconButton,
  LedgerRow,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  StatusTabs,
} from '../../components';
import {useCompanyName} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDateTime} from '../../utils/dates';
import {VoidNotice} from '../treasury/VoidControls';
import {PayStubActions} from './PayStubActions';
import {PayStubBadges} from './PayStubBadges';
import {usePeriodTitle} from './usePeriodTitle';

export function PayStubScreen({route}: ScreenProps<'PayStub'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = usePayStubQuery(id);
  const shareFile = useStoredFileShare();
  const getPeriodTitle = usePeriodTitle();
  const [showsDetails, setShowsDetails] = useState(false);
  const fileKey = query.data?.signed_file_key ?? query.data?.file_key;
  const tabs = [
    {value: false, label: t('payStubs.document')},
    {value: true, label: t('payStubs.details')},
  ];

  return (
    <Screen
      title={t('payStubs.payStub')}
      record={{entity: 'pay_stub', id}}
      actions={
        fileKey && (
          <IconButton
            icon="share-variant"
            label={t('payStubs.share')}
            onPress={() => shareFile(fileKey)}
          />
        )
      }>
      <QueryView query={query}>
        {stub => (
          <>
            <VoidNotice reason={stub.void_reason} />
            <LedgerRow
              title={stub.employee_name}
              details={[getPeriodTitle(stub)]}
              badge={<PayStubBadges stub={stub} />}
            />
            <StatusTabs tabs={tabs} value={showsDetails} onChange={setShowsDetails} />
            {showsDetails ? (
              <PayStubDetails stub={stub} />
            ) : (
              fileKey && <FilePreview fileKey={fileKey} />
            )}
            <PayStubActions stub={stub} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PayStubDetails({stub}: {stub: PayStub}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyName = useCompanyName();
  const getRecordLink = useRecordLink();

  return (
    <ScrollBody>
      {stub.comment && (
        <Notice
          tone={stub.in_agreement ? 'info' : 'warning'}
          icon="comment-text-outline"
          message={stub.comment}
        />
      )}
      <View>
        <DetailRow
          label={t('employees.file')}
          value={stub.employee_name}
          onPress={getRecordLink('employee', stub.employee_id)}
        />
        <DetailRow label={t('common.company')} value={getCompanyName(stub.company_id)} />
        {(['released_at', 'sent_at', 'reminded_at', 'signed_at'] as const).map(field => (
          <DetailRow
            key={field}
            label={t(`payStubs.instants.${field}`)}
            value={stub[field] && formatDateTime(stub[field])}
          />
        ))}
        <DetailRow label={t('payStubs.auditFields.signer_email')} value={stub.signer_email} />
      </View>
      {stub.file_sha256 && (
        <>
          <AppText variant="label" color="textMuted">
            {t('payStubs.hash')}
          </AppText>
          <AppText selectable variant="caption">
            {stub.file_sha256}
          </AppText>
          <Button
            variant="outline"
            icon="file-pdf-box"
            label={t('payStubs.viewOriginal')}
            onPress={() =>
              navigation.navigate('FileViewer', {
                fileKey: stub.file_key,
                title: t('payStubs.payStub'),
              })
            }
          />
        </>
      )}
    </ScrollBody>
  );
}
