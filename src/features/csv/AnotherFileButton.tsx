import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';

import type { ImportFileState } from './useImportFile';

export function AnotherFileButton({ importFile }: { importFile: ImportFileState }): ReactElement {
  return <IconButton icon={FolderOpen} label="Choose another file" onPress={importFile.pickFile} />;
}
