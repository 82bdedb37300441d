import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {EmptyState, Screen, ScrollBody} from '../../components';
import {spacing} from '../../constants/theme';
import {useUser} from '../../hooks/useSession';
import {useModules} from '../../navigation/types';
import {useVisibleTiles} from '../../navigation/useVisibleTiles';
import {HomeTile, HomeTileSpacer} from './HomeTile';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const [firstName] = useUser().full_name.split(' ');
  const modules = useModules();
  const tiles = useVisibleTiles();

  return (
    <Screen
      title={t('home.greeting', {name: firstName})}
      actions={modules.map(({HomeAction}, index) => HomeAction && <HomeAction key={index} />)}>
      <ScrollBody>
        {modules.map(({HomeCard}, index) => HomeCard && <HomeCard key={index} />)}
        {tiles.length === 0 ? (
          <EmptyState icon="lock-outline" title={t('home.emptyTitle')} hint={t('home.emptyHint')} />
        ) : (
          <View role="list" aria-label={t('home.modules')} style={styles.grid}>
            {tiles.map(tile => (
              <HomeTile key={tile.screen} tile={tile} />
            ))}
            {tiles.length % 2 === 1 && <HomeTileSpacer />}
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
