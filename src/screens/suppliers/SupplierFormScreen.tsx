import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {FormScreen, useAppForm} from '../../components';
import {useDefaultCompanyId, useHasPermission, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildTaxIdSchema} from '../../utils/validation';
import {PartyFields} from '../parties/PartyFields';
import {
  buildPartyCreation,
  buildPartyUpdate,
  buildPartyValues,
  partySchema,
  type PartyValues,
} from '../parties/partySchema';

const supplierSchema = partySchema.shape({tax_id: buildTaxIdSchema().required()});

export function SupplierFormScreen({navigation, route}: ScreenProps<'SupplierForm'>): ReactElement {
  const {t} = useTranslation();
  const supplier = route.params?.supplier;
  const canAdjust = useHasPermission('suppliers.adjust');
  const createSupplier = useApiMutation('post', '/suppliers');
  const updateSupplier = useApiMutation('patch', '/suppliers/{id}');
  const form = useAppForm(
    supplierSchema,
    buildPartyValues(supplier, useDefaultCompanyId(), useToday()),
  );

  async function saveSupplier(values: PartyValues) {
    if (supplier) {
      await updateSupplier({
        path: {id: supplier.id},
        body: buildPartyUpdate(values, supplier.version),
      });
      navigation.goBack();
    } else {
      const {id} = await createSupplier({body: buildPartyCreation(values)});
      navigation.replace('Supplier', {id});
    }
  }

  return (
    <FormScreen
      title={t(supplier ? 'suppliers.edit' : 'suppliers.create')}
      form={form}
      onSubmit={saveSupplier}>
      <PartyFields control={form.control} isNew={!supplier} canSetOpeningBalance={canAdjust} />
    </FormScreen>
  );
}
