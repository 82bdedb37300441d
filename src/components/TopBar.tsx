import {type ReactElement, type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../constants/theme';
import {useAppNavigation} from '../navigation/types';
import {useActiveSession} from '../store/contexts';
import {AppText} from './AppText';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {OpenSwitcherContext} from './switcher/SwitcherProvider';
import {Touchable} from './Touchable';

interface TopBarProps {
  title: string;
  hasBackButton: boolean;
  canSwitch: boolean;
  children: ReactNode;
}

export function TopBar({title, hasBackButton, canSwitch, children}: TopBarProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const openSwitcher = useContext(OpenSwitcherContext);
  const {membership, companyId} = useActiveSession();

  const {companies} = membership;
  const company =
    companies.length === 1 ? companies[0] : companies.find(({id}) => id === companyId);
  const scopeName = company?.legal_name ?? membership.org_name;

  return (
    <View style={[styles.bar, {paddingTop: insets.top + spacing.xs}]}>
      {hasBackButton && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Touchable
        aria-label={canSwitch ? t('switcher.open', {title, name: scopeName}) : undefined}
        onPress={canSwitch ? openSwitcher : undefined}
        style={[styles.titles, !hasBackButton && styles.indented]}>
        <AppText role="heading" variant="title" color="textInverse" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.scope}>
          <AppText
            variant="caption"
            color="borderTinted"
            numberOfLines={1}
            style={styles.scopeName}>
            {scopeName}
          </AppText>
          {canSwitch && <Icon name="chevron-down" size={16} color="borderTinted" />}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.primary,
  },
  titles: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  indented: {paddingLeft: spacing.md},
  scope: {flexDirection: 'row', alignItems: 'center', gap: 2},
  scopeName: {flexShrink: 1},
});
