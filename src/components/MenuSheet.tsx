import type {ReactElement, ReactNode} from 'react';

import {FormCard} from './FormCard';
import {Sheet, SheetContent} from './Sheet';

interface Props {
  title: string;
  onClose: () => void;
  /** MenuRow elements. */
  children: ReactNode;
}

export function MenuSheet({title, onClose, children}: Props): ReactElement {
  return (
    <Sheet onDismiss={onClose}>
      <SheetContent title={title} onClose={onClose}>
        <FormCard>{children}</FormCard>
      </SheetContent>
    </Sheet>
  );
}
