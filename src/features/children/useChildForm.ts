import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type ChildFields, getNextAccentColor } from '@/domain/commands/childCommands';
import { childFormSchema } from '@/domain/fieldSchemas';
import { useLibrary } from '@/state/hooks';

export type ChildForm = UseFormReturn<ChildFields, unknown, ChildFields>;

/** Without `child`, the form is for a new child. */
export function useChildForm(child?: ChildFields): ChildForm {
  const nextAccentColor = useLibrary(getNextAccentColor);
  return useForm({
    resolver: zodResolver(childFormSchema),
    defaultValues: {
      name: child?.name ?? '',
      birthday: child?.birthday ?? null,
      accentColor: child?.accentColor ?? nextAccentColor,
    },
  });
}
