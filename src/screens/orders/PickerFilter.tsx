import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterRow, type IconName, useDialogs} from '../../components';
import type {Picker} from '../../components/dialogs/PickerSheet';

interface PickerFilterProps<Item> {
  icon: IconName;
  label: string;
  picker: Omit<Picker<Item>, 'title'>;
  /** The name of the record by which the list is filtered from the start. */
  initialName?: string;
  onChange(id: string | undefined): void;
}

/** A filter by one record of a searchable list. */
export function PickerFilter<Item extends {id: string}>({
  icon,
  label,
  picker,
  initialName,
  onChange,
}: PickerFilterProps<Item>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const [name, setName] = useState(initialName);

  async function pickRecord() {
    const item = await dialogs.pickItem({title: label, ...picker});
    if (item) {
      setName(picker.describeItem(item).title);
      onChange(item.id);
    }
  }

  function clearFilter() {
    setName(undefined);
    onChange(undefined);
  }

  async function chooseAction() {
    const option = await dialogs.chooseOption<() => unknown>({
      title: label,
      options: [
        {value: pickRecord, label: t('orders.changeFilter'), icon: 'magnify'},
        {value: clearFilter, label: t('orders.clearFilter'), icon: 'close'},
      ],
    });
    option?.value();
  }

  return (
    <FilterRow
      icon={icon}
      label={t('orders.filterBy', {label})}
      value={name ?? label}
      onPress={name ? chooseAction : pickRecord}
    />
  );
}
