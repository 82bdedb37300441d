import {type Customer, useCustomerList} from '../../api/customers';
import type {Picker} from '../../components/dialogs/PickerSheet';
import {formatBalances} from '../parties/balances';

/** What a form needs of a customer. An order has all of it but the optional members. */
export type CustomerChoice = Pick<Customer, 'id' | 'company_id' | 'name'> &
  Partial<Pick<Customer, 'address' | 'balances'>>;

export const customerPicker: Omit<Picker<CustomerChoice>, 'title'> = {
  useItems: function useMatchingCustomers(search) {
    return useCustomerList({search});
  },
  describeItem: customer => ({
    title: customer.name,
    details: [customer.address],
    amount: formatBalances(customer.balances).join('\n'),
  }),
};
