import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { color } from '../../constants/theme';
import type { DatePickerProps } from '../../contexts/services';
import { t } from '../../locales';
import { Dialog } from './Dialog';

/** Android's picker is a dialog of its own. iOS's is a view, so it stands in ours. */
export function DeviceDatePicker({
  title,
  value,
  latest,
  startsOnYear,
  onClose,
}: DatePickerProps): ReactNode {
  const [picked, setPicked] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={picked}
        maximumDate={latest}
        startOnYearSelection={startsOnYear}
        onValueChange={(_, date) => onClose(date)}
        onDismiss={() => onClose(null)}
      />
    );
  }
  return (
    <Dialog
      title={title}
      onClose={() => onClose(null)}
      buttons={[{ kind: 'primary', label: t('choose'), onPress: () => onClose(picked) }]}
    >
      <DateTimePicker
        value={picked}
        maximumDate={latest}
        display={startsOnYear ? 'spinner' : 'inline'}
        accentColor={color.text}
        onValueChange={(_, date) => setPicked(date)}
      />
    </Dialog>
  );
}
