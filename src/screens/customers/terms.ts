import type {PriceList} from '../../api/prices';
import {useApiList} from '../../api/queries';
import type {Currency} from '../../api/types';
import {useHasPermission, useMembership} from '../../hooks/useSession';

/** Returns the currency of the credit limits of companyId. */
export function useBaseCurrency(companyId: string | undefined): Currency {
  return useMembership().companies.find(({id}) => id === companyId)?.base_currency ?? 'ARS';
}

/** Returns the active price lists of companyId, or none to a user who may not read them. */
export function useCompanyPriceLists(companyId: string): PriceList[] {
  const isEnabled = useHasPermission('orders.create', 'products.prices');
  const query = {company_id: companyId, limit: 200};
  return useApiList('/price-lists', {query}, {entities: ['price_list'], isEnabled}).data ?? [];
}
