import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Schemas} from '../../api/types';
import {DetailRow, Notice, SectionTitle} from '../../components';
import {formatDecimal, formatMoney, toDecimal} from '../../utils/decimals';
import {formatRegime} from '../taxes/options';

type Calculation = Schemas['IncomeTaxCalculation'];

/** The steps of an RG 830 withholding, or why there is none. */
export function IncomeTaxCalculation({calculation}: {calculation: Calculation}): ReactElement {
  const {t} = useTranslation();
  const {status, steps} = calculation;
  const isIncomplete = status === 'profile_missing' || status === 'regime_missing';

  return (
    <>
      <View>
        <SectionTitle icon="bank-outline" title={t('withholding.incomeTax')} />
        {steps && <StepRows {...calculation} steps={steps} />}
      </View>
      {status !== 'calculated' && (
        <Notice
          tone={isIncomplete ? 'warning' : 'info'}
          message={t(`withholding.notices.${status}`, {
            minimum: formatMoney(toDecimal(steps?.minimum_withholding), 'ARS'),
          })}
        />
      )}
    </>
  );
}

function StepRows({base, steps, amount}: Required<Calculation>) {
  const {t} = useTranslation();
  const formatTerm = (term: string, sign: 1 | -1) =>
    toDecimal(term).gt(0) && formatMoney(toDecimal(term).times(sign), 'ARS');

  return (
    <>
      <DetailRow
        label={t(`withholding.statuses.${steps.income_tax_status}`)}
        value={formatRegime({code: steps.regime_code, name: steps.regime_name})}
      />
      <DetailRow label={t('withholding.steps.base')} value={formatMoney(base, 'ARS')} />
      <DetailRow
        label={t('withholding.steps.previous_base')}
        value={formatTerm(steps.previous_base, 1)}
      />
      <DetailRow
        label={t('withholding.nonTaxableMinimum')}
        value={formatTerm(steps.non_taxable_minimum, -1)}
      />
      <DetailRow
        label={t('withholding.steps.taxable_amount')}
        value={formatMoney(steps.taxable_amount, 'ARS')}
      />
      <DetailRow
        label={
          steps.rate
            ? t('withholding.taxAtRate', {rate: formatDecimal(steps.rate)})
            : t('withholding.taxByScale')
        }
        value={formatMoney(steps.monthly_tax_amount, 'ARS')}
      />
      <DetailRow
        label={t('withholding.steps.previous_withheld_amount')}
        value={formatTerm(steps.previous_withheld_amount, -1)}
      />
      <DetailRow isTotal label={t('withholding.calculated')} value={formatMoney(amount, 'ARS')} />
    </>
  );
}
