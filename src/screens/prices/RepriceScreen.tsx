import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {useRepricePreview} from '../../api/prices';
import {
  DecimalField,
  FormScreen,
  Notice,
  SectionTitle,
  SelectField,
  useAppForm,
  useOverlay,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {buildDecimalSchema, buildTextSchema, yup} from '../../utils/validation';
import {RepricePreviewSheet} from './RepricePreviewSheet';

const roundingSteps = ['0.01', '0.1', '0.5', '1', '5', '10', '50', '100', '500', '1000'];

const schema = yup.object({
  percent: buildDecimalSchema({maxPlaceCount: 4, sign: 'any'}).required(),
  rounding_step: buildTextSchema().required(),
});

export function RepriceScreen({navigation, route}: ScreenProps<'Reprice'>): ReactElement {
  const {t} = useTranslation();
  const {showSheet, showToast} = useOverlay();
  const {list, search, presentationIds} = route.params;
  const previewReprice = useRepricePreview(list.id);
  const repriceList = useApiMutation('post', '/price-lists/{id}/reprice');
  const form = useAppForm(schema, {
    percent: '',
    rounding_step: list.currency === 'ARS' ? '10' : '0.01',
  });

  async function previewAndApply(values: yup.InferType<typeof schema>) {
    const body = {...values, search, presentation_ids: presentationIds};
    const preview = await previewReprice(body);
    const isConfirmed = await showSheet<boolean>(close => (
      <RepricePreviewSheet preview={preview} onClose={close} />
    ));
    if (isConfirmed) {
      await repriceList({path: {id: list.id}, body: {...body, version: preview.version}});
      showToast(t('prices.repriced'));
      navigation.goBack();
    }
  }

  function describeScope() {
    if (presentationIds) {
      return t('prices.scopes.selection', {count: presentationIds.length});
    }
    return search ? t('prices.scopes.search', {search}) : t('prices.scopes.all');
  }

  return (
    <FormScreen
      title={t('prices.reprice')}
      form={form}
      onSubmit={previewAndApply}
      submitLabel={t('prices.showPreview')}>
      <SectionTitle icon="tag-multiple-outline" title={list.name} />
      <Notice tone="info" message={describeScope()} />
      <DecimalField
        control={form.control}
        name="percent"
        label={t('prices.percent')}
        hint={t('prices.percentHint')}
        maxPlaceCount={4}
        suffix="%"
        allowsNegative
        autoFocus
      />
      <SelectField
        control={form.control}
        name="rounding_step"
        label={t('prices.roundingStep')}
        options={roundingSteps.map(value => ({value, label: formatMoney(value, list.currency)}))}
      />
    </FormScreen>
  );
}
