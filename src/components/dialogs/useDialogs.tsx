import {parseISO} from 'date-fns';
import {useMemo} from 'react';

import {useServices} from '../../store/contexts';
import {toBusinessDate} from '../../utils/dates';
import {type Confirmation, ConfirmSheet} from './ConfirmSheet';
import {type Option, type OptionList, OptionSheet} from './OptionSheet';
import {type Overlay, useOverlay} from './OverlayProvider';
import {type Picker, PickerSheet} from './PickerSheet';
import {Sheet} from './Sheet';

/** Each method resolves to false or undefined when the user dismisses the sheet. */
export interface Dialogs {
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** Confirms a void or a rejection, which needs a reason. */
  askReason(confirmation: Confirmation): Promise<string | undefined>;
  chooseOption<Value>(list: OptionList<Value>): Promise<Option<Value> | undefined>;
  pickItem<Item extends {id: string}>(picker: Picker<Item>): Promise<Item | undefined>;
  /** Dates are YYYY-MM-DD. */
  pickDate(request: {title: string; value: string; maximum?: string}): Promise<string | undefined>;
  showToast: Overlay['showToast'];
}

export function useDialogs(): Dialogs {
  const {showSheet, showToast} = useOverlay();
  const {DatePicker} = useServices();

  return useMemo(() => {
    const showConfirmation = (confirmation: Confirmation, requiresReason: boolean) =>
      showSheet<string>(close => (
        <ConfirmSheet
          {...confirmation}
          requiresReason={requiresReason}
          onConfirm={close}
          onCancel={() => close()}
        />
      ));

    return {
      confirm: async confirmation => (await showConfirmation(confirmation, false)) !== undefined,
      askReason: confirmation => showConfirmation({isDestructive: true, ...confirmation}, true),
      chooseOption: <Value,>(list: OptionList<Value>) =>
        showSheet<Option<Value>>(close => <OptionSheet {...list} onSelect={close} />),
      pickItem: <Item extends {id: string}>(picker: Picker<Item>) =>
        showSheet<Item>(close => <PickerSheet<Item> {...picker} onSelect={close} />),
      pickDate: ({title, value, maximum}) =>
        showSheet(close => (
          <Sheet title={title}>
            <DatePicker
              value={parseISO(value)}
              maximumDate={maximum ? parseISO(maximum) : undefined}
              onSelect={date => close(toBusinessDate(date))}
              onCancel={() => close()}
            />
          </Sheet>
        )),
      showToast,
    };
  }, [showSheet, showToast, DatePicker]);
}
