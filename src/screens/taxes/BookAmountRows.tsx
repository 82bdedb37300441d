import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {DetailRow} from '../../components';
import {formatDecimal, formatMoney, toDecimal} from '../../utils/decimals';

const optionalParts = ['untaxed', 'exempt', 'without_credit', 'perceptions'] as const;

/** The parts of the VAT book's total that are not zero, and that total. */
export function BookAmountRows({amounts}: {amounts: Schemas['VATBookAmounts']}): ReactElement {
  const {t} = useTranslation();

  return (
    <>
      <DetailRow label={t('taxes.amounts.net')} value={formatMoney(amounts.net, 'ARS')} />
      {amounts.rates.map(({rate, base, amount}) => (
        <DetailRow
          key={rate}
          label={t('invoices.vatLineWithBase', {
            rate: formatDecimal(rate),
            base: formatMoney(base, 'ARS'),
          })}
          value={formatMoney(amount, 'ARS')}
        />
      ))}
      {optionalParts.map(part => (
        <DetailRow
          key={part}
          label={t(`taxes.amounts.${part}`)}
          value={!toDecimal(amounts[part]).eq(0) && formatMoney(amounts[part], 'ARS')}
        />
      ))}
      <DetailRow isTotal label={t('common.total')} value={formatMoney(amounts.total, 'ARS')} />
    </>
  );
}
