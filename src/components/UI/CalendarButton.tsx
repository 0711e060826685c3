import { type ReactNode, useState } from 'react';

import { useServices } from '../../contexts/services';
import { Button } from './Button';

interface Props {
  label: string;
  value: Date;
  startsOnYear?: boolean;
  onPick: (date: Date) => void;
}

/** Stands beside a typed date and opens the platform's picker. */
export function CalendarButton({ label, value, startsOnYear = false, onPick }: Props): ReactNode {
  const { DatePicker, clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function close(date: Date | null): void {
    setIsOpen(false);
    if (date) onPick(date);
  }

  return (
    <>
      <Button shape="round" icon="calendar-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker
          title={label}
          value={value}
          latest={new Date(clock.date())}
          startsOnYear={startsOnYear}
          onClose={close}
        />
      )}
    </>
  );
}
