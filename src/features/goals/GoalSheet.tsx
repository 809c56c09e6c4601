import { zodResolver } from '@hookform/resolvers/zod';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useMemo } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/sheet/Sheet';
import { toCalendarDate } from '@/domain/calendarDate';
import { addGoal, editGoal } from '@/domain/commands/goalCommands';
import { formatCount } from '@/domain/formatCount';
import { goalFormSchema } from '@/domain/goals/goalFormSchema';
import { type GoalPreset, listGoalPresets } from '@/domain/goals/goalPresets';
import { findEarlierReadings, type GoalFields } from '@/domain/goals/goalProgress';
import type { ChildShelf } from '@/domain/library/queries';
import type { Goal } from '@/domain/records';
import { DateField } from '@/features/forms/DateField';
import { pickEditedFields } from '@/features/forms/pickEditedFields';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { useCommandRunner } from '@/features/shell/useCommandRunner';
import { useApp } from '@/state/AppContext';
import { useLibrary, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { GoalPreview } from './GoalPreview';
import { useGoalDeletion } from './useGoalDeletion';

interface GoalSheetProps {
  childShelf: ChildShelf;
  /** The goal to edit. Without it, the sheet adds a new one. */
  goal?: Goal;
  onClose: () => void;
}

export function GoalSheet({
  childShelf: { child, shelf },
  goal,
  onClose,
}: GoalSheetProps): ReactElement {
  const { store } = useApp();
  const today = useToday();
  const library = useLibrary((current) => current);
  const { showUndoToast } = useCommandRunner();
  const deleteGoalWithUndo = useGoalDeletion();
  const presets = listGoalPresets(child.birthday, today);
  const initialFields = goal ?? presets[0];
  const form = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: {
      target: String(initialFields?.target ?? ''),
      startDate: goal?.startDate ?? toCalendarDate(today),
      deadline: initialFields?.deadline ?? toCalendarDate(today),
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const { submitForm } = useFormSubmission(form);
  const startDate = useController({ control, name: 'startDate' });
  const deadline = useController({ control, name: 'deadline' });
  const validFields = goalFormSchema.safeParse(useWatch({ control })).data;
  const earlierReadings = useMemo(
    () => findEarlierReadings(library, shelf.id, startDate.field.value),
    [library, shelf.id, startDate.field.value],
  );

  function applyPreset(preset: GoalPreset): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('target', String(preset.target), options);
    form.setValue('deadline', preset.deadline, options);
  }

  async function saveGoal(fields: GoalFields): Promise<void> {
    if (goal && !isDirty) return onClose();
    const editedFields = pickEditedFields(fields, dirtyFields);
    const result = await (goal
      ? store.executeCommand(editGoal, { ...editedFields, goalId: goal.id })
      : store.executeCommand(addGoal, { ...fields, shelfId: shelf.id }));
    onClose();
    showUndoToast(result, 'Goal saved');
  }

  return (
    <Sheet
      title={goal ? 'Edit goal' : 'New goal'}
      subtitle={child.name}
      leading={<Avatar name={child.name} size={44} />}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save goal" onPress={() => submitForm(saveGoal)} />}
    >
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={
              preset.target === validFields?.target && preset.deadline === validFields.deadline
            }
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="target"
        label="Number of readings"
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <DateField
        label="Deadline"
        value={deadline.field.value}
        minimumDate={today}
        error={deadline.fieldState.error?.message}
        onChange={deadline.field.onChange}
      />
      <DateField
        label="Start date"
        value={startDate.field.value}
        maximumDate={today}
        error={startDate.fieldState.error?.message}
        onChange={startDate.field.onChange}
      />
      {earlierReadings && (
        <Button
          label={`Include ${formatCount(earlierReadings.readingCount, 'earlier reading')}`}
          icon={History}
          variant="plain"
          size="small"
          onPress={() => startDate.field.onChange(earlierReadings.firstDate)}
          style={styles.includeEarlier}
        />
      )}
      {validFields && <GoalPreview shelfId={shelf.id} {...validFields} />}
      {goal && (
        <Button
          label="Delete goal"
          variant="dangerPlain"
          size="small"
          onPress={() => {
            onClose();
            void deleteGoalWithUndo(goal.id);
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  includeEarlier: { alignSelf: 'flex-start', marginVertical: -spacing.md },
});
