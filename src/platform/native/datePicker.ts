import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePicker } from '@/platform/datePicker';

/** Android only. Days are picked to filter a tool's records, and iOS never connects to a tool. */
export const datePicker: DatePicker = {
  pickDay: initialDay =>
    new Promise((resolve, reject) =>
      DateTimePickerAndroid.open({
        value: new Date(initialDay),
        maximumDate: new Date(),
        onValueChange: (_event, date) => resolve(date.getTime()),
        onDismiss: () => resolve(null),
        onError: reject,
      }),
    ),
};
