import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Category} from '../../api/treasury';
import {
  CheckboxField,
  CompanyField,
  FormScreen,
  SectionTitle,
  TextField,
  useAppForm,
} from '../../components';
import {useDefaultCompanyId} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildChoiceSchema, buildTextSchema, yup} from '../../utils/validation';
import {DirectionField} from './DirectionField';

const schema = yup.object({
  company_id: buildTextSchema().required(),
  name: buildTextSchema().required(),
  kind: buildChoiceSchema<Category['kind']>(),
  archived: yup.boolean().defined(),
});

export function CategoryFormScreen({navigation, route}: ScreenProps<'CategoryForm'>): ReactElement {
  const {t} = useTranslation();
  const {kind, category} = route.params;
  const createCategory = useApiMutation('post', '/categories');
  const updateCategory = useApiMutation('patch', '/categories/{id}');
  const form = useAppForm(schema, {
    company_id: useDefaultCompanyId(),
    name: category?.name ?? '',
    kind,
    archived: category?.archived ?? false,
  });
  const {control} = form;

  async function saveCategory({archived, ...body}: yup.InferType<typeof schema>) {
    if (category) {
      await updateCategory({
        path: {id: category.id},
        body: {name: body.name, archived, version: category.version},
      });
    } else {
      await createCategory({body});
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(category ? 'treasury.editCategory' : 'treasury.createCategory')}
      form={form}
      onSubmit={saveCategory}>
      <SectionTitle icon="tag-outline" title={t('parties.details')} />
      <TextField control={control} name="name" label={t('common.name')} />
      {category ? (
        <CheckboxField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('common.archiveHint')}
        />
      ) : (
        <>
          <DirectionField control={control} name="kind" />
          <CompanyField control={control} name="company_id" />
        </>
      )}
    </FormScreen>
  );
}
