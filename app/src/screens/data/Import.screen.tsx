import type { ReactNode } from 'react';

import type { StackScreenProps } from '@/types/navigation.types';

import { BackupImport } from './components/BackupImport';
import { CsvImport } from './components/CsvImport';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactNode {
  const file = route.params;
  const FormatImport = file.format === 'json' ? BackupImport : CsvImport;
  // The key remounts the flow when the user chooses another file.
  return <FormatImport key={file.uri} file={file} />;
}
