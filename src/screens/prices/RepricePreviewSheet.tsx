import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {Schemas} from '../../api/types';
import {ActionBar, Button, LedgerRow, Notice, Sheet} from '../../components';
import {formatMoney} from '../../utils/decimals';

interface RepricePreviewSheetProps {
  preview: Schemas['RepricePreview'];
  onClose(isConfirmed: boolean): void;
}

export function RepricePreviewSheet({preview, onClose}: RepricePreviewSheetProps): ReactElement {
  const {t} = useTranslation();
  const unlistedCount = preview.changed_count - preview.changes.length;

  return (
    <Sheet title={t('prices.preview')}>
      <Notice
        tone="info"
        message={t('prices.previewCounts', {
          changed: preview.changed_count,
          unchanged: preview.unchanged_count,
        })}
      />
      <ScrollView>
        {preview.changes.map(({item, new_price}) => (
          <LedgerRow
            key={item.id}
            title={item.product_name}
            details={[item.presentation_name]}
            amount={formatMoney(new_price, item.currency)}
            amountDetail={t('prices.previousPrice', {
              price: formatMoney(item.price, item.currency),
            })}
          />
        ))}
        {unlistedCount > 0 && (
          <LedgerRow title={t('prices.unlistedCount', {count: unlistedCount})} />
        )}
      </ScrollView>
      <ActionBar>
        <Button variant="outline" label={t('common.cancel')} onPress={() => onClose(false)} />
        <Button
          variant="success"
          label={t('prices.apply')}
          isDisabled={preview.changed_count === 0}
          onPress={() => onClose(true)}
        />
      </ActionBar>
    </Sheet>
  );
}
