import DateTimePicker from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {colors, spacing} from '../../constants/theme';
import type {DatePickerProps} from '../types';

export function NativeDatePicker({
  value,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={value}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => onSelect(date)}
        onDismiss={onCancel}
      />
    );
  }
  // The inline calendar of iOS also reports a change when its month wheel turns, so it needs a button.
  return (
    <View style={styles.container}>
      <DateTimePicker
        value={selectedDate}
        maximumDate={maximumDate}
        display="inline"
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onSelect(selectedDate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.gutter},
  calendar: {alignSelf: 'center'},
});
