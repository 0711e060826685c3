import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';

import { Dialog } from '../../src/components/UI/Dialog';
import { color, radius, typeScale } from '../../src/constants/theme';
import type { DatePickerProps } from '../../src/contexts/services';
import { t } from '../../src/locales';
import { isoDay } from '../../src/utils/dates';

const STYLE = {
  ...typeScale.body,
  padding: 14,
  border: `1px solid ${color.fieldBorder}`,
  borderRadius: radius.field,
};

export function BrowserDatePicker({ title, value, latest, onClose }: DatePickerProps): ReactNode {
  const [day, setDay] = useState(isoDay(value));
  return (
    <Dialog
      title={title}
      onClose={() => onClose(null)}
      buttons={[
        { kind: 'primary', label: t('choose'), disabled: !day, onPress: () => onClose(dayjs(day).toDate()) },
      ]}
    >
      <input
        type="date"
        aria-label={t('records.date')}
        value={day}
        max={isoDay(latest)}
        onChange={({ target }) => setDay(target.value)}
        style={STYLE}
      />
    </Dialog>
  );
}
