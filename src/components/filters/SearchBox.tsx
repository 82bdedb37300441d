import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {removeTaxIdDashes} from '../../utils/fiscal';
import {IconButton} from '../Button';
import {Input} from '../form/Input';
import {Icon} from '../Icon';

const DEBOUNCE_MS = 200;

interface SearchBoxProps {
  placeholder?: string;
  /** Called when typing pauses. It must keep its identity between renders, as a state setter does. */
  onSearch(search: string): void;
}

export function SearchBox({placeholder, onSearch}: SearchBoxProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(removeTaxIdDashes(text.trim())), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View style={styles.box}>
      <Icon name="magnify" size={22} color="textMuted" />
      <Input
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={undefined}
        maxLength={200}
        value={text}
        onChangeText={setText}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
