import { useState } from 'react';

import { useServices } from '../services/ServicesContext';
import type { FileExchange } from '../services/types';

type FileShare = { shareFile: () => Promise<void>; hasFailed: boolean };

/** `shareFile` runs `sendFile` and never rejects. `hasFailed` describes the latest attempt. */
export function useFileShare(sendFile: (files: FileExchange) => Promise<void>): FileShare {
  const { files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareFile(): Promise<void> {
    setHasFailed(false);
    try {
      await sendFile(files);
    } catch {
      setHasFailed(true);
    }
  }

  return { shareFile, hasFailed };
}
