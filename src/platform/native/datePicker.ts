import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePicker } from '@/platform/datePicker';

/** Android only. Its one user, the Audit Log, opens from a tool, and iOS never connects to one. */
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
