import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRecipeList} from '../../api/production';
import {
  ActionBar,
  ArchivedFilter,
  Button,
  CompanyFilter,
  FilterBand,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useRecipeRow} from './useRecipeRow';

export function RecipeListScreen({navigation}: ScreenProps<'RecipeList'>): ReactElement {
  const {t} = useTranslation();
  const describeRecipe = useRecipeRow();
  const canManage = useHasPermission('production.manage');
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const recipes = useRecipeList({search, archived});

  return (
    <Screen title={t('production.recipes')}>
      <FilterBand>
        <CompanyFilter />
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={recipes}
        isFiltered={search !== '' || archived}
        empty={{
          icon: 'book-open-variant',
          title: t('production.emptyRecipesTitle'),
          hint: t('production.emptyRecipesHint'),
        }}
        renderItem={recipe => (
          <LedgerRow
            {...describeRecipe(recipe)}
            onPress={() => navigation.navigate('Recipe', {id: recipe.id})}
          />
        )}
      />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('production.createRecipe')}
            onPress={() => navigation.navigate('RecipeForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
