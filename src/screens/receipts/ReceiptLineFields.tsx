import type {ReactElement} from 'react';
import {type Control, useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Currency} from '../../api/types';
import {Card, LedgerLines, MoneyField, RemovableLine, SectionTitle} from '../../components';
import {formatQuantity, toDecimal} from '../../utils/decimals';
import {AddLineButton} from '../catalog/AddLineButton';
import {QuantityField} from '../catalog/QuantityField';
import {usePresentationPicker} from '../catalog/useProductPicker';
import type {ReceiptValues} from './receiptSchema';

interface ReceiptLineFieldsProps {
  control: Control<ReceiptValues>;
  companyId: string;
  currency: Currency;
}

export function ReceiptLineFields({
  control,
  companyId,
  currency,
}: ReceiptLineFieldsProps): ReactElement {
  const {t} = useTranslation();
  const pickPresentation = usePresentationPicker(companyId);
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const lines = useWatch({control, name: 'lines'});

  async function addLine() {
    const item = await pickPresentation();
    if (item) {
      append({item, qty: '', unit_cost: ''});
    }
  }

  return (
    <>
      <SectionTitle
        icon="package-variant-closed"
        title={t('receipts.lines', {count: fields.length})}
      />
      {fields.map(({id, item: {product, presentation}}, index) => (
        <Card key={id}>
          <RemovableLine onRemove={() => remove(index)}>
            <LedgerLines
              title={product.name}
              details={[
                presentation.name,
                `+${formatQuantity(toDecimal(lines[index]?.qty).times(presentation.factor), product.base_unit)}`,
              ]}
            />
          </RemovableLine>
          <QuantityField
            control={control}
            name={`lines.${index}.qty`}
            label={t('common.quantity')}
          />
          <MoneyField
            control={control}
            name={`lines.${index}.unit_cost`}
            label={t('receipts.unitCost')}
            currency={currency}
          />
        </Card>
      ))}
      <AddLineButton
        control={control}
        lineCount={fields.length}
        label={t('receipts.addLine')}
        onPress={addLine}
      />
    </>
  );
}
