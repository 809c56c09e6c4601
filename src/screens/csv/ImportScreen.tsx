import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { ChildSwitcher } from '@/features/children/ChildSwitcher';
import { ImportPreview } from '@/features/csv/ImportPreview';
import { DateQuestionScreen, EncodingQuestionScreen } from '@/features/csv/ImportQuestions';
import { ImportSources } from '@/features/csv/ImportSources';
import { useImportFile } from '@/features/csv/useImportFile';
import { Introduction } from '@/features/sharing/Introduction';
import { useRootNavigation } from '@/features/shell/useRootNavigation';
import { useCanEditShelf, useSelectedChildShelf } from '@/state/hooks';

export function ImportScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { child, shelf } = useSelectedChildShelf();
  const canEdit = useCanEditShelf(shelf.id);
  const importFile = useImportFile(shelf.id);
  // Sync can remove the shelf or change the role while a file is open.
  const step = canEdit ? importFile.step : null;

  if (step?.status === 'ambiguousEncoding') {
    return <EncodingQuestionScreen key={step.id} choices={step.choices} importFile={importFile} />;
  }
  if (step?.status === 'ambiguousDates') {
    return <DateQuestionScreen key={step.id} question={step.question} importFile={importFile} />;
  }
  if (step?.draft.shelfId === shelf.id) {
    return (
      <ImportPreview
        key={step.id}
        childName={child.name}
        step={step}
        draft={step.draft}
        importFile={importFile}
      />
    );
  }

  return (
    <StackScreen
      title="Import"
      onBack={navigation.goBack}
      scrollResetKey={importFile.errorMessage}
      footer={
        canEdit && (
          <Button
            label="Choose a CSV file"
            icon={FolderOpen}
            isLoading={importFile.isReading}
            onPress={importFile.pickFile}
          />
        )
      }
    >
      {importFile.errorMessage && (
        <Banner tone="danger" title="Couldn’t import this file" message={importFile.errorMessage} />
      )}
      <View style={styles.switcher}>
        <ChildSwitcher />
      </View>
      {canEdit ? (
        <>
          <Introduction
            title="Bring your old log"
            message={`You’ll see every book before anything is added to ${child.name}’s shelf.`}
          />
          <ImportSources />
        </>
      ) : (
        <EmptyState
          illustration="family"
          title="This shelf is read-only"
          message={`You can look at ${child.name}’s shelf but not add to it. Switch to another child to import.`}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ switcher: { flexDirection: 'row' } });
