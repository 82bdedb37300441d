import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCategoryQuery} from '../../api/treasury';
import {
  ActionBar,
  Button,
  DetailRow,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';

export function CategoryScreen({navigation, route}: ScreenProps<'Category'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useCategoryQuery(id);
  const getCompanyName = useCompanyName();
  const canManage = useHasPermission('cash.manage');
  const canViewMovements = useHasPermission('cash.view', 'cash.view_all');

  return (
    <Screen title={t('treasury.category')} record={{entity: 'category', id}}>
      <QueryView query={query}>
        {category => (
          <>
            <ScrollBody>
              <View>
                <SectionTitle icon="tag-outline" title={category.name} />
                <DetailRow
                  label={t('treasury.kind')}
                  value={t(`treasury.directions.${category.kind}`)}
                />
                <DetailRow
                  label={t('common.company')}
                  value={getCompanyName(category.company_id)}
                />
                <DetailRow
                  label={t('common.status')}
                  value={category.archived && t('treasury.archived')}
                />
              </View>
              {category.key && <Notice tone="info" message={t('treasury.automaticCategoryHint')} />}
            </ScrollBody>
            <ActionBar>
              {canManage && (
                <Button
                  variant="outline"
                  label={t('common.edit')}
                  onPress={() =>
                    navigation.navigate('CategoryForm', {kind: category.kind, category})
                  }
                />
              )}
              {canViewMovements && (
                <Button
                  label={t('treasury.movements')}
                  onPress={() => navigation.push('MovementList', {category_id: id})}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
