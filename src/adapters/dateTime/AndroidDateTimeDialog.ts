import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimeInputProps } from '../../types/adapters';

/** Uses the imperative API, because the library's component resets the dialog on every render. */
export function AndroidDateTimeDialog(props: DateTimeInputProps): null {
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const { mode, value, maximumDate, timeZoneName } = getProps();
    let isOpen = true;

    function handleClose(pickedValue?: Date): void {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      if (pickedValue) {
        getProps().onConfirm(pickedValue);
      } else {
        getProps().onCancel();
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      timeZoneName,
      is24Hour: true,
      onValueChange: (_event, pickedValue) => handleClose(pickedValue),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, []);

  return null;
}
