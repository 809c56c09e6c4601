import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Section } from '@/components/Section';
import { useEditableSiblings } from '@/state/hooks';

interface SiblingsFieldProps {
  title: string;
  shelfId: string;
  /** The shelf ids of the selected siblings. */
  value: readonly string[];
  onChange: (shelfIds: string[]) => void;
}

/** Renders nothing if the child of `shelfId` has no sibling that this user can write to. */
export function SiblingsField({
  title,
  shelfId,
  value,
  onChange,
}: SiblingsFieldProps): ReactElement | null {
  const siblings = useEditableSiblings(shelfId);
  if (siblings.length === 0) return null;
  return (
    <Section title={title}>
      <ChipRow>
        {siblings.map(({ child, shelf }) => {
          const isSelected = value.includes(shelf.id);
          return (
            <Chip
              key={shelf.id}
              label={child.name}
              icon={isSelected ? Check : Plus}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((id) => id !== shelf.id) : [...value, shelf.id])
              }
            />
          );
        })}
      </ChipRow>
    </Section>
  );
}
