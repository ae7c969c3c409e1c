import type { ReactElement } from 'react';
import { Button, type ButtonAction } from './Button';
import { SaveErrorBanner } from './SaveErrorBanner';

interface SaveFooterProps extends ButtonAction {
  hasFailed: boolean;
}

/** The footer of a form screen. */
export function SaveFooter({ hasFailed, ...action }: SaveFooterProps): ReactElement {
  return (
    <>
      {hasFailed && <SaveErrorBanner />}
      <Button {...action} />
    </>
  );
}
