import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { requestConfirmation } from './sheet/requestChoice';

type DeleteRequest = { subject: string; message: string; onConfirm: () => void };

export async function confirmDelete({ subject, message, onConfirm }: DeleteRequest): Promise<void> {
  if (
    await requestConfirmation({ title: `Delete this ${subject}?`, message, confirmLabel: 'Delete' })
  )
    onConfirm();
}

/** A header button that deletes after a confirmation. */
export function DeleteButton(request: DeleteRequest): ReactElement {
  return (
    <IconButton
      icon={Trash}
      label={`Delete ${request.subject}`}
      color="primaryText"
      onPress={() => confirmDelete(request)}
    />
  );
}
