import {parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionBar, Button} from '../../src/components';
import type {DatePickerProps} from '../../src/services/types';
import {toBusinessDate} from '../../src/utils/dates';

const inputStyle = {margin: 16, padding: 12, fontSize: 17};

export function BrowserDatePicker({value, maximumDate, onSelect}: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const [date, setDate] = useState(toBusinessDate(value));
  return (
    <>
      <input
        type="date"
        value={date}
        max={maximumDate && toBusinessDate(maximumDate)}
        onChange={event => setDate(event.target.value)}
        style={inputStyle}
      />
      <ActionBar>
        <Button
          label={t('common.done')}
          isDisabled={date === ''}
          onPress={() => onSelect(parseISO(date))}
        />
      </ActionBar>
    </>
  );
}
