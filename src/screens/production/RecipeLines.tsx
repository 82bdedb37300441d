import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {Card, DetailRow, SectionTitle} from '../../components';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatQuantity} from '../../utils/decimals';

export function RecipeLines({
  yieldText,
  lines,
}: {
  yieldText: string;
  lines: Schemas['RecipeLine'][];
}): ReactElement {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();

  return (
    <>
      <SectionTitle
        icon="format-list-bulleted"
        title={t('production.ingredientsFor', {qty: yieldText})}
      />
      <Card>
        {lines.map(line => (
          <DetailRow
            key={line.product_id}
            label={line.product_name}
            value={formatQuantity(line.qty, line.base_unit)}
            onPress={getRecordLink('product', line.product_id)}
          />
        ))}
      </Card>
    </>
  );
}
