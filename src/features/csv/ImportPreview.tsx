import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import type { ImportDraft } from '@/domain/csv/importDraft';
import type { RowIssue } from '@/domain/csv/importFile';
import { planImport, type PlannedItem } from '@/domain/csv/planImport';
import { formatNumber } from '@/domain/formatCount';
import { useRootNavigation } from '@/features/shell/useRootNavigation';
import { useApp } from '@/state/AppContext';
import { spacing } from '@/theme/tokens';

import { AnotherFileButton } from './AnotherFileButton';
import { getImportButtonLabel, sumPlannedItems } from './importLabels';
import { IssueRow, PlannedItemRow } from './PreviewRows';
import { PreviewSummary } from './PreviewSummary';
import type { ImportFileState, ImportStep } from './useImportFile';
import { useImportSubmission } from './useImportSubmission';

const SECTIONS = [
  { value: 'plannedItems', label: 'To add', hint: null },
  { value: 'skippedRows', label: 'Skipped', hint: 'These rows won’t be imported.' },
  {
    value: 'omittedValues',
    label: 'Partial',
    hint: 'These rows are imported without these details.',
  },
] as const;
type SectionName = (typeof SECTIONS)[number]['value'];

interface ImportPreviewProps {
  childName: string;
  step: ImportStep;
  draft: ImportDraft;
  importFile: ImportFileState;
}

/** The plan is computed once per draft. The command computes it again for the current records. */
export function ImportPreview(props: ImportPreviewProps): ReactElement {
  const { childName, step, draft, importFile } = props;
  const { store, services } = useApp();
  const navigation = useRootNavigation();
  const { isImporting, submitImport } = useImportSubmission();
  const [sectionName, setSectionName] = useState<SectionName>('plannedItems');
  const [excludedItemIds, setExcludedItemIds] = useState<ReadonlySet<string>>(new Set());

  const plan = useMemo(
    () => planImport(store.getState().library, draft, services.getNow()),
    [store, services, draft],
  );
  const selectedItems = plan.plannedItems.filter(({ item }) => !excludedItemIds.has(item.id));
  const totals = sumPlannedItems(selectedItems);
  const hasItems = plan.plannedItems.length > 0;
  const isAllSelected = selectedItems.length === plan.plannedItems.length;
  const sections = SECTIONS.filter(({ value }) => plan[value].length > 0);
  const section = sections.find(({ value }) => value === sectionName) ?? sections[0];

  function setItemChecked(itemId: string, isChecked: boolean): void {
    setExcludedItemIds((currentIds) => {
      const ids = new Set(currentIds);
      if (isChecked) ids.delete(itemId);
      else ids.add(itemId);
      return ids;
    });
  }

  function toggleAllItems(): void {
    setExcludedItemIds(new Set(isAllSelected ? plan.plannedItems.map(({ item }) => item.id) : []));
  }

  function renderRow({ item: row }: { item: PlannedItem | RowIssue }): ReactElement {
    if ('reason' in row) return <IssueRow issue={row} />;
    return (
      <PlannedItemRow
        plannedItem={row}
        isChecked={!excludedItemIds.has(row.item.id)}
        onChange={(isChecked) => setItemChecked(row.item.id, isChecked)}
      />
    );
  }

  if (!section) {
    return (
      <StackScreen title="Import" onBack={navigation.goBack}>
        <EmptyState
          illustration="report"
          title="Nothing new to add"
          message={`Everything in this file is already on ${childName}’s shelf, or was deleted from it.`}
          action={{ label: 'Done', onPress: navigation.goBack }}
          secondaryAction={{ label: 'Choose another file', onPress: importFile.pickFile }}
        />
      </StackScreen>
    );
  }

  const header = (
    <View style={styles.header}>
      <PreviewSummary
        childName={childName}
        step={step}
        file={draft.file}
        plan={plan}
        totals={totals}
        onChangeDateOrder={() => importFile.applyOptions({ dateOrder: undefined })}
      />
      {sections.length > 1 && (
        <SegmentedControl
          label="Rows"
          options={sections.map(({ value, label }) => ({
            value,
            label: `${label} (${formatNumber(plan[value].length)})`,
          }))}
          value={section.value}
          onChange={setSectionName}
        />
      )}
      {section.hint && <Text variant="secondary">{section.hint}</Text>}
      {section.value === 'plannedItems' && (
        <View style={styles.selection}>
          <Text variant="caption" style={styles.selectionCount}>
            {formatNumber(selectedItems.length)} of {formatNumber(plan.plannedItems.length)}{' '}
            selected
          </Text>
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            variant="plain"
            size="small"
            onPress={toggleAllItems}
          />
        </View>
      )}
    </View>
  );

  return (
    <StackScreen
      title="Import"
      body="list"
      onBack={navigation.goBack}
      trailing={<AnotherFileButton importFile={importFile} />}
      footer={
        hasItems ? (
          <Button
            label={getImportButtonLabel(selectedItems)}
            isDisabled={selectedItems.length === 0}
            isLoading={isImporting}
            onPress={() => submitImport({ draft, excludedItemIds }, selectedItems)}
          />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <FlashList<PlannedItem | RowIssue>
        data={plan[section.value]}
        extraData={excludedItemIds}
        getItemType={(row) => ('reason' in row ? 'issue' : 'plannedItem')}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}

        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  selection: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  selectionCount: { flex: 1 },
});
