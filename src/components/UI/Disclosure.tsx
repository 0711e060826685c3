import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { Stack } from './Layout';

interface Props {
  label: string;
  /** Keeps it open, as when a field inside has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

export function Disclosure({ label, mustShow = false, children }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (mustShow && !isOpen) setIsOpen(true);
  return (
    <Stack gap="small">
      <Button
        kind="link"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Stack>{children}</Stack>}
    </Stack>
  );
}
