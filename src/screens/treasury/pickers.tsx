import type {ReactElement} from 'react';
import type {FieldValues, Path, PathValue} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiList} from '../../api/queries';
import {
  type Category,
  categorySource,
  type Register,
  type RegisterOptionFilter,
  useRegisterOptions,
} from '../../api/treasury';
import type {Schemas} from '../../api/types';
import {type AppForm, type FieldProps, PickerField} from '../../components';
import type {Picker} from '../../components/dialogs/PickerSheet';
import {useReferenceList} from '../../hooks/useReferenceData';
import {useCompanyName, useHasPermission, useMembership} from '../../hooks/useSession';
import {formatMoney} from '../../utils/decimals';

/** The value of a RegisterField. A form that edits a record can start from just these members. */
export type RegisterChoice = Pick<
  Register,
  'id' | 'company_id' | 'name' | 'currency' | 'balance' | 'user_name'
>;

interface RegisterFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, RegisterOptionFilter {
  isClearable?: boolean;
  onChange?(register: RegisterChoice | null): void;
}

/** Picks a register, also offline. Its balance is shown to those who may see it. */
export function RegisterField<Values extends FieldValues>({
  companyId,
  currency,
  isEligible,
  ...field
}: RegisterFieldProps<Values>): ReactElement {
  const picker = useRegisterPicker({companyId, currency, isEligible});
  return <PickerField<Values, RegisterChoice> {...field} {...picker} />;
}

/** The list behind RegisterField, for Dialogs.pickItem. */
export function useRegisterPicker(
  filter: RegisterOptionFilter,
): Omit<Picker<RegisterChoice>, 'title'> {
  const {t} = useTranslation();
  const canManage = useHasPermission('cash.manage');
  const getCompanyName = useCompanyName();
  const mixesCompanies = useMembership().companies.length > 1 && !filter.companyId;
  const useItems = (search: string) => useRegisterOptions(search, filter);

  return {
    useItems,
    emptyHint: t(canManage ? 'treasury.createRegisterFirst' : 'treasury.noRegisterToPick'),
    describeItem: ({name, balance, currency, user_name, company_id}) => ({
      title: name,
      amount: balance && formatMoney(balance, currency),
      details: [
        t(`common.currencies.${currency}`),
        user_name,
        mixesCompanies && getCompanyName(company_id),
      ],
    }),
  };
}

interface CategoryFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  companyId: string;
  kind: Category['kind'];
}

export function CategoryField<Values extends FieldValues>({
  companyId,
  kind,
  ...field
}: CategoryFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const useItems = (search: string) =>
    useReferenceList(categorySource, {search, companyId, groupKey: kind});

  return (
    <PickerField<Values, Category>
      {...field}
      label={t('treasury.category')}
      useItems={useItems}
      describeItem={({name}) => ({title: name})}
    />
  );
}

export function buildMemberPicker(
  companyId: string | undefined,
): Omit<Picker<Schemas['Member']>, 'title'> {
  const useItems = (search: string) =>
    useApiList('/members', {query: {company_id: companyId, search}}, {entities: ['user']});
  return {useItems, describeItem: member => ({title: member.full_name})};
}

/** Empties a required picker, whose schema type has no null. */
export function clearPicker<Values extends FieldValues>(
  form: AppForm<Values>,
  name: Path<Values>,
): void {
  form.setValue(name, null as PathValue<Values, Path<Values>>);
}
