import type { ReactNode } from 'react';

export function ImportBackupButton(): ReactNode {
  return null;
}
