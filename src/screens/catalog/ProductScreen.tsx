import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Product, useProductQuery} from '../../api/products';
import {
  ActionBar,
  AppText,
  Badge,
  Button,
  Card,
  DetailRow,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatQuantity} from '../../utils/decimals';
import {ProductPrices} from '../prices/ProductPrices';

export function ProductScreen({navigation, route}: ScreenProps<'Product'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useProductQuery(id);
  const canManage = useHasPermission('products.manage');
  const canAdjust = useHasPermission('products.adjust');
  const canSetPrices = useHasPermission('products.prices');

  return (
    <Screen title={t('catalog.product')} record={{entity: 'product', id}}>
      <QueryView query={query}>
        {product => (
          <>
            <ScrollBody>
              <ProductDetails product={product} />
              {canSetPrices && !product.archived && <ProductPrices product={product} />}
            </ScrollBody>
            <ActionBar>
              {canManage && (
                <Button
                  variant="outline"
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('ProductForm', {product})}
                />
              )}
              {canAdjust && (
                <Button
                  label={t('catalog.adjust')}
                  onPress={() => navigation.navigate('StockAdjustment', {product})}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ProductDetails({product}: {product: Product}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const canViewHistory = useHasPermission('products.view');
  const {id, base_unit: unit} = product;

  return (
    <>
      <Card>
        <AppText variant="headline">{product.name}</AppText>
        {product.archived && <Badge tone="neutral" label={t('catalog.archived')} />}
        <DetailRow label={t('catalog.sku')} value={product.sku} />
        <DetailRow label={t('catalog.vatRate')} value={formatQuantity(product.vat_rate, '%')} />
        <DetailRow label={t('common.company')} value={getCompanyTag(product.company_id)} />
      </Card>
      <Card>
        <DetailRow isTotal label={t('catalog.stock')} value={formatQuantity(product.stock, unit)} />
        {product.is_low_stock && <Badge tone="warning" label={t('catalog.lowStock')} />}
        <DetailRow
          label={t('catalog.minStock')}
          value={product.min_stock !== '0' && formatQuantity(product.min_stock, unit)}
        />
        <DetailRow
          label={t('catalog.history')}
          value={canViewHistory && t('common.view')}
          onPress={() => navigation.push('StockHistory', {id})}
        />
      </Card>
      <SectionTitle icon="package-variant" title={t('catalog.presentations')} />
      <Card>
        {product.presentations.map(presentation => (
          <DetailRow
            key={presentation.id}
            label={presentation.name}
            value={formatQuantity(presentation.factor, unit)}
          />
        ))}
      </Card>
    </>
  );
}
