import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { DatePicker } from '@/platform/datePicker';

const INPUT_DATE_FORMAT = 'yyyy-MM-dd';

/** A modal date input in place of the phone's date dialog. Escape cancels it. */
export const datePicker: DatePicker = {
  async pickDay(initialDay) {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    const input = dialog.appendChild(document.createElement('input'));
    input.type = 'date';
    input.ariaLabel = 'Day';
    input.value = format(initialDay, INPUT_DATE_FORMAT);
    input.max = format(Date.now(), INPUT_DATE_FORMAT);
    const button = dialog.appendChild(document.createElement('button'));
    button.textContent = 'OK';
    button.addEventListener('click', () => dialog.close(input.value));

    dialog.showModal();
    await new Promise(resolve => dialog.addEventListener('close', resolve));
    dialog.remove();
    return dialog.returnValue === '' ? null : parseISO(dialog.returnValue).getTime();
  },
};
