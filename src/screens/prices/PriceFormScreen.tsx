import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {
  Button,
  FormScreen,
  MoneyField,
  SectionTitle,
  useAppForm,
  useDialogs,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {buildMoneySchema, yup} from '../../utils/validation';

const schema = yup.object({price: buildMoneySchema('nonNegative').required()});

export function PriceFormScreen({navigation, route}: ScreenProps<'PriceForm'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {list, productName, presentation, item} = route.params;
  const setPrice = useApiMutation('post', '/price-items');
  const removePrice = useApiMutation('post', '/price-items/{id}/remove');
  const form = useAppForm(schema, {price: item?.price ?? ''});

  async function savePrice({price}: yup.InferType<typeof schema>) {
    await setPrice({body: {list_id: list.id, presentation_id: presentation.id, price}});
    navigation.goBack();
  }

  async function confirmRemoval(id: string) {
    const isConfirmed = await dialogs.confirm({
      title: t('prices.remove'),
      message: t('prices.removeEffect', {
        product: productName,
        presentation: presentation.name,
        list: list.name,
      }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removePrice({path: {id}});
      navigation.goBack();
    }
  }

  return (
    <FormScreen title={t('prices.priceIn', {name: list.name})} form={form} onSubmit={savePrice}>
      <SectionTitle icon="package-variant-closed" title={`${productName} · ${presentation.name}`} />
      <MoneyField
        control={form.control}
        name="price"
        label={t('prices.price')}
        hint={t(list.includes_vat ? 'prices.withVat' : 'prices.plusVat')}
        currency={list.currency}
        autoFocus
      />
      {item && (
        <>
          <Button
            variant="outline"
            icon="history"
            label={t('prices.history')}
            onPress={() => navigation.navigate('PriceHistory', {item})}
          />
          <Button
            variant="dangerOutline"
            label={t('prices.remove')}
            onPress={() => confirmRemoval(item.id)}
          />
        </>
      )}
    </FormScreen>
  );
}
