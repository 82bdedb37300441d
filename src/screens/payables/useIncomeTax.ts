import {skipToken, useQuery} from '@tanstack/react-query';

import type {Schemas} from '../../api/types';
import {useWorkspace} from '../../store/contexts';
import {buildOrderFields, paymentOrderSchema, type PaymentOrderValues} from './paymentOrderSchema';

interface IncomeTax {
  /** Absent unless the company is a withholding agent and the form has been complete. */
  calculation?: Schemas['IncomeTaxCalculation'];
  /** True when an income tax line that the user added takes the proposal's place. */
  isManual: boolean;
  /** What the server will withhold besides the form's own lines, in the register's currency. */
  amount: string;
}

/** Asks the server for the RG 830 withholding of the order being typed. The last answer stays while it loads. */
export function useIncomeTax(values: PaymentOrderValues): IncomeTax {
  const {api} = useWorkspace();
  const inputs = {
    ...values,
    note: '',
    income_tax_overrides: {...values.income_tax_overrides, amount: ''},
  };
  const supplierId = values.supplier?.id;
  const body = paymentOrderSchema.isValidSync(inputs) && {
    ...buildOrderFields(inputs),
    supplier_id: supplierId,
  };
  const {data} = useQuery({
    queryKey: ['/income-tax-previews', supplierId, body],
    queryFn: body ? () => api.post('/income-tax-previews', {body}) : skipToken,
    placeholderData: (previous, query) =>
      query?.queryKey[1] === supplierId ? previous : undefined,
    gcTime: 0,
    meta: {entities: ['payment_order', 'supplier', 'withholding_regime']},
  });

  const isManual = values.withholdings.some(({kind}) => kind === 'income_tax');
  const amount =
    data?.calculation && !isManual ? values.income_tax_overrides.amount || data.amount : '0';
  return {calculation: data?.calculation, isManual, amount};
}
