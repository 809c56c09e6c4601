import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { StackScreen } from '@/components/StackScreen';
import type { ChildFields } from '@/domain/commands/childCommands';
import { pickEditedFields } from '@/features/forms/pickEditedFields';
import { useDiscardGuard } from '@/features/forms/useDiscardGuard';
import { useFormSubmission } from '@/features/forms/useFormSubmission';
import { AccentScope } from '@/theme/AccentScope';
import { spacing } from '@/theme/tokens';

import { AccentColorField } from './AccentColorField';
import { ChildNameAndBirthdayFields } from './ChildNameAndBirthdayFields';
import { useChildForm } from './useChildForm';

interface ChildFormScreenProps {
  title: string;
  saveLabel: string;
  child?: ChildFields;
  onSave: (fields: ChildFields, editedFields: Partial<ChildFields>) => Promise<unknown>;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function ChildFormScreen({
  title,
  saveLabel,
  child,
  onSave,
  children,
}: ChildFormScreenProps): ReactElement {
  const navigation = useNavigation();
  const form = useChildForm(child);
  const [name, accentColor] = useWatch({ control: form.control, name: ['name', 'accentColor'] });
  const { submitForm } = useFormSubmission(form);
  const { isDirty, dirtyFields } = form.formState;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);

  async function saveChild(fields: ChildFields): Promise<void> {
    if (isDirty) await onSave(fields, pickEditedFields(fields, dirtyFields));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <AccentScope accentColor={accentColor}>
      <StackScreen
        title={title}
        onBack={navigation.goBack}
        footer={<Button label={saveLabel} onPress={() => submitForm(saveChild)} />}
      >
        <View style={styles.avatar}>
          <Avatar name={name.trim() || '?'} size={84} />
        </View>
        <ChildNameAndBirthdayFields form={form} />
        <AccentColorField form={form} />
        {children ? <View style={styles.actions}>{children}</View> : null}
        {discardDialog}
      </StackScreen>
    </AccentScope>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
  actions: { paddingTop: spacing.lg },
});
