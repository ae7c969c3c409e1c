import type { ReactElement } from 'react';
import { useIsSeatActive } from '../../hooks/account/useCrew';
import { Button, type ButtonAction } from '../ui/Button';

/** Adds a record to a list. It is hidden without an active seat. */
export function AddButton(action: ButtonAction): ReactElement | null {
  return useIsSeatActive() ? <Button variant="secondary" icon="plus" {...action} /> : null;
}
