import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Currency} from '../../../api/types';
import {ActionBar, Button, MoneyField, Sheet, useAppForm, useSubmit} from '../../../components';
import {spacing} from '../../../constants/theme';
import {buildMoneySchema, yup} from '../../../utils/validation';
import type {CartLine} from './orderEntry';

const schema = yup.object({price: buildMoneySchema('nonNegative').required()});

interface PriceSheetProps {
  line: CartLine;
  currency: Currency;
  onSave(price: string): void;
}

export function PriceSheet({line, currency, onSave}: PriceSheetProps): ReactElement {
  const {t} = useTranslation();
  const form = useAppForm(schema, {price: line.unit_price});
  const submitPrice = useSubmit(form, async ({price}) => onSave(price));

  return (
    <Sheet title={line.product_name}>
      <View style={styles.body}>
        <MoneyField
          control={form.control}
          name="price"
          label={t('orders.unitPrice')}
          hint={line.presentation_name}
          currency={currency}
          autoFocus
        />
      </View>
      <ActionBar>
        <Button variant="success" label={t('orders.applyPrice')} onPress={submitPrice} />
      </ActionBar>
    </Sheet>
  );
}

const styles = StyleSheet.create({body: {padding: spacing.gutter}});
