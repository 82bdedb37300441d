import type {PropsWithChildren, ReactElement} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  CheckboxField,
  CompanyField,
  CurrencyField,
  DateField,
  DigitsField,
  MoneyField,
  SectionTitle,
  TaxIdField,
  TextField,
} from '../../components';
import type {PartyValues} from './partySchema';

interface PartyFieldsProps {
  control: Control<PartyValues>;
  isNew: boolean;
  canSetOpeningBalance: boolean;
}

/** The fields that suppliers and customers share. Its children follow the payment term. */
export function PartyFields({
  control,
  isNew,
  canSetOpeningBalance,
  children,
}: PropsWithChildren<PartyFieldsProps>): ReactElement {
  const {t} = useTranslation();
  const currency = useWatch({control, name: 'opening_balance.currency'});

  return (
    <>
      <SectionTitle icon="card-account-details-outline" title={t('parties.details')} />
      {isNew && <CompanyField control={control} name="company_id" />}
      <TextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
      <TaxIdField control={control} name="tax_id" label={t('common.taxId')} />
      <TextField control={control} name="address" label={t('parties.address')} />
      <TextField
        control={control}
        name="phone"
        label={t('parties.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="email"
        label={t('parties.email')}
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <DigitsField
        control={control}
        name="payment_term_days"
        label={t('parties.paymentTermDays')}
        maxDigitCount={3}
      />
      {children}
      {!isNew && (
        <CheckboxField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('common.archiveHint')}
        />
      )}
      {isNew && canSetOpeningBalance && (
        <>
          <SectionTitle icon="scale-balance" title={t('parties.openingBalance')} />
          <CurrencyField control={control} name="opening_balance.currency" />
          <MoneyField
            control={control}
            name="opening_balance.amount"
            label={t('common.amount')}
            hint={t('parties.openingBalanceHint')}
            currency={currency}
            allowsNegative
          />
          <DateField
            control={control}
            name="opening_balance.date"
            label={t('common.date')}
            isPostingDate
          />
        </>
      )}
    </>
  );
}
