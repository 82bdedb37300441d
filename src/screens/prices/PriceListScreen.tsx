import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import {type PriceList, usePriceListQuery} from '../../api/prices';
import {IconButton, QueryView, Screen, useDialogs} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {PriceItemList} from './PriceItemList';

export function PriceListScreen({navigation, route}: ScreenProps<'PriceList'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {id} = route.params;
  const query = usePriceListQuery(id);
  const canEdit = useHasPermission('products.prices');
  const sharePdf = useDownloadShare('/price-lists/{id}/pdf');

  async function chooseAction(list: PriceList) {
    const option = await dialogs.chooseOption<'edit' | 'copy'>({
      title: list.name,
      options: [
        {value: 'edit', label: t('prices.edit'), icon: 'pencil-outline'},
        {value: 'copy', label: t('prices.copy'), icon: 'content-copy'},
      ],
    });
    if (option) {
      navigation.navigate('PriceListForm', {list, mode: option.value});
    }
  }

  function renderActions(list: PriceList) {
    return (
      <>
        <IconButton
          icon="share-variant"
          label={t('prices.sharePdf')}
          onPress={() => sharePdf({path: {id}}, `${t('prices.list')}.pdf`)}
        />
        {canEdit && (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => chooseAction(list)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={query.data?.name ?? t('prices.list')}
      record={{entity: 'price_list', id}}
      actions={query.data && renderActions(query.data)}>
      <QueryView query={query}>{list => <PriceItemList list={list} canEdit={canEdit} />}</QueryView>
    </Screen>
  );
}
