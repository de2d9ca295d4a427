import type { ReactNode } from 'react';

import type { ButtonAction } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

/** The delete action in an editor's header. */
export function DeleteButton(action: ButtonAction): ReactNode {
  return <IconButton icon="trash-outline" size={22} color="danger" {...action} />;
}
