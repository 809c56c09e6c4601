import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { DateField } from '@/features/forms/DateField';
import { useNow } from '@/state/hooks';

import type { ChildForm } from './useChildForm';

export function ChildNameAndBirthdayFields({ form }: { form: ChildForm }): ReactElement {
  const now = useNow();
  const birthday = useController({ control: form.control, name: 'birthday' });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Child’s name"
        placeholder="First name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        label="Birthday"
        placeholder="Shows their age at each reading"
        icon={Cake}
        value={birthday.field.value}
        maximumDate={now}
        error={birthday.fieldState.error?.message}
        onChange={birthday.field.onChange}
        onClear={() => birthday.field.onChange(null)}
      />
    </>
  );
}
