import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';

export function EmptyShelf({ canEdit }: { canEdit: boolean }): ReactElement {
  const navigation = useNavigation();
  if (!canEdit) {
    return (
      <EmptyState
        illustration="family"
        title="No books yet"
        message="Books appear here as the family reads them."
      />
    );
  }
  return (
    <EmptyState
      illustration="shelf"
      title="Add your first book"
      message="Scan the back of tonight’s story, or search by its title."
      action={{
        label: 'Scan a barcode',
        icon: ScanBarcode,
        onPress: () => navigation.navigate('AddBook', { method: 'barcode', list: 'read' }),
      }}
      secondaryAction={{
        label: 'Search by keyword',
        icon: Search,
        onPress: () => navigation.navigate('AddBook', { method: 'keyword', list: 'read' }),
      }}
    />
  );
}
