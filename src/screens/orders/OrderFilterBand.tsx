import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {OrderFilters} from '../../api/orders';
import {FilterBand, Notice, PeriodFilter} from '../../components';
import {useActiveCompanyId, useHasPermission} from '../../hooks/useSession';
import {formatDate} from '../../utils/dates';
import {customerPicker} from '../customers/customerPicker';
import {buildMemberPicker} from '../treasury/pickers';
import {PickerFilter} from './PickerFilter';

/** The names of the records whose ids are in the initial filters. */
export type FilterNames = Partial<Record<'customer' | 'salesperson' | 'product', string>>;

interface OrderFilterBandProps {
  filters: OrderFilters;
  names?: FilterNames;
  onChange(filters: OrderFilters): void;
}

export function OrderFilterBand({
  filters,
  names = {},
  onChange,
}: OrderFilterBandProps): ReactElement {
  const {t} = useTranslation();
  const companyId = useActiveCompanyId();
  const canViewAll = useHasPermission('orders.view_all');
  const {company_id, customer_id, salesperson_id, date_from, date_to} = filters;
  // These come only from the screen that opened the list.
  const linkedFilters = [
    filters.delivered && t('orders.onlyDelivered'),
    filters.product_id && (names.product ?? t('catalog.product')),
    filters.currency && t(`common.currencies.${filters.currency}`),
    filters.due_from && t('orders.dueFrom', {date: formatDate(filters.due_from)}),
    filters.due_to && t('orders.dueTo', {date: formatDate(filters.due_to)}),
  ].filter(Boolean);

  return (
    <>
      <FilterBand>
        <PeriodFilter
          value={filters}
          onChange={period =>
            onChange({...filters, date_from: period.date_from, date_to: period.date_to})
          }
        />
        <PickerFilter
          icon="storefront-outline"
          label={t('customers.customer')}
          picker={customerPicker}
          initialName={names.customer}
          onChange={id => onChange({...filters, customer_id: id})}
        />
        {canViewAll && (
          <PickerFilter
            icon="account-outline"
            label={t('orders.salesperson')}
            picker={buildMemberPicker(companyId)}
            initialName={names.salesperson}
            onChange={id => onChange({...filters, salesperson_id: id})}
          />
        )}
      </FilterBand>
      {linkedFilters.length > 0 && (
        <Notice
          tone="neutral"
          icon="filter-outline"
          message={linkedFilters.join(' · ')}
          action={{
            label: t('common.remove'),
            onPress: () => onChange({company_id, customer_id, salesperson_id, date_from, date_to}),
          }}
        />
      )}
    </>
  );
}
