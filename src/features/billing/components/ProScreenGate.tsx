import { useState, type ReactElement } from 'react';

import { PushedScreen } from '@/shared/ui';

import { useHasPro } from '../hooks/useBilling';
import { ProLockedState } from './ProLockedState';

type ProScreenGateProps = { title: string; message: string; children: ReactElement };

/**
 * Shows the editor in `children` to a Pro user, and a locked screen to anyone else. An editor that
 * is open when Pro expires stays, so nothing typed is lost; its Save then opens the Paywall.
 */
export function ProScreenGate({ title, message, children }: ProScreenGateProps): ReactElement {
  const hasPro = useHasPro();
  const [hasBeenOpen, setHasBeenOpen] = useState(hasPro);
  if (hasPro && !hasBeenOpen) setHasBeenOpen(true);

  if (hasBeenOpen) return children;
  return (
    <PushedScreen title={title}>
      <ProLockedState reason="customization" message={message} />
    </PushedScreen>
  );
}
