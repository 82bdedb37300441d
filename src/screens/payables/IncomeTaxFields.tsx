import {type ReactElement, useState} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Currency} from '../../api/types';
import {Button, MoneyField, Notice} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {RegimeField} from '../taxes/RegimeField';
import {IncomeTaxCalculation} from './IncomeTaxCalculation';
import type {PaymentOrderValues} from './paymentOrderSchema';
import {useIncomeTax} from './useIncomeTax';

interface FieldsProps {
  control: Control<PaymentOrderValues>;
}

/** The proposed RG 830 withholding, and the fields that change it. */
export function IncomeTaxFields({control}: FieldsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canEditProfile = useHasPermission('taxes.manage', 'suppliers.manage');
  const values = useWatch({control}) as PaymentOrderValues;
  const {calculation, isManual} = useIncomeTax(values);
  const [isEditing, setIsEditing] = useState(
    Object.values(values.income_tax_overrides).some(Boolean),
  );

  if (calculation && isManual) {
    return (
      <Notice
        tone="info"
        message={t('withholding.manualNotice', {amount: formatMoney(calculation.amount, 'ARS')})}
      />
    );
  }
  return (
    <>
      {calculation && <IncomeTaxCalculation calculation={calculation} />}
      {calculation?.status === 'profile_missing' && canEditProfile && (
        <Button
          variant="outline"
          label={t('withholding.completeProfile')}
          onPress={() =>
            navigation.navigate('TaxProfileForm', {supplierId: values.supplier.id, profile: {}})
          }
        />
      )}
      {calculation && !isEditing && (
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('withholding.override')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <OverrideFields control={control} currency={values.register?.currency ?? 'ARS'} />
      )}
    </>
  );
}

function OverrideFields({control, currency}: FieldsProps & {currency: Currency}) {
  const {t} = useTranslation();

  return (
    <>
      <RegimeField
        control={control}
        name="income_tax_overrides.regime_code"
        label={t('withholding.regime')}
        emptyLabel={t('withholding.suppliersRegime')}
      />
      <MoneyField
        control={control}
        name="income_tax_overrides.base"
        label={t('withholding.otherBase')}
        currency="ARS"
      />
      <MoneyField
        control={control}
        name="income_tax_overrides.amount"
        label={t('withholding.otherAmount')}
        hint={t('withholding.otherAmountHint')}
        currency={currency}
      />
    </>
  );
}
