import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type PriceItem, type PriceList, usePriceItems, usePriceLists} from '../../api/prices';
import type {Product} from '../../api/products';
import {AppText, Button, Card, DetailRow, QueryView, SectionTitle} from '../../components';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';

const MAX_PAGE_SIZE = 200;

/** The price of each presentation of product in each list of its company. */
export function ProductPrices({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const lists = usePriceLists({company_id: product.company_id, limit: MAX_PAGE_SIZE}).data;
  const query = usePriceItems({product_id: product.id, limit: MAX_PAGE_SIZE});

  return (
    <>
      <SectionTitle icon="tag-multiple-outline" title={t('prices.prices')} />
      {lists?.length === 0 && (
        <Button
          variant="outline"
          icon="plus"
          label={t('prices.create')}
          onPress={() => navigation.navigate('PriceListForm')}
        />
      )}
      {query.hasNextPage ? (
        <Button variant="outline" label={t('prices.showAll')} onPress={query.fetchNextPage} />
      ) : (
        <QueryView query={query}>
          {items =>
            lists?.map(list => (
              <ListPrices
                key={list.id}
                list={list}
                product={product}
                items={items.filter(item => item.list_id === list.id)}
              />
            ))
          }
        </QueryView>
      )}
    </>
  );
}

function ListPrices({
  list,
  product,
  items,
}: {
  list: PriceList;
  product: Product;
  items: PriceItem[];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card>
      <AppText variant="strong">{list.name}</AppText>
      {product.presentations.map(presentation => {
        const item = items.find(candidate => candidate.presentation_id === presentation.id);
        return (
          <DetailRow
            key={presentation.id}
            label={presentation.name}
            value={item ? formatMoney(item.price, list.currency) : t('prices.noPrice')}
            onPress={() =>
              navigation.navigate('PriceForm', {
                list,
                productName: product.name,
                presentation,
                item,
              })
            }
          />
        );
      })}
    </Card>
  );
}
