import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { fonts } from '@/theme/typography';

import { ChildrenField } from './ChildrenField';
import { useUnsharedChildShelves } from './shelfHooks';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function DisplayNameField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Your name"
      placeholder="Mom, Dad, Grandma…"
      hint="Your family sees it beside the readings you log."
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function CodeField<Values extends FieldValues>(
  props: FieldProps<Values> & { label: string; placeholder: string; hint?: string },
): ReactElement {
  return (
    <FormTextField
      {...props}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardType="ascii-capable"
      returnKeyType="done"
      style={styles.code}
    />
  );
}

/** Renders nothing if no child exists only on this phone. */
export function UploadedChildrenField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement | null {
  const childShelves = useUnsharedChildShelves();
  const { field } = useController(props);
  if (childShelves.length === 0) return null;
  return (
    <ChildrenField
      title="Children to upload"
      footnote="Unchecked children stay only on this phone. New children are uploaded when you add them."
      childShelves={childShelves}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.mono } });
