import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { Section } from '@/components/Section';

import { describeDeletionPlan, type ShelfDeletionPlan } from './deletionPlan';

interface ShelfHandoverFieldProps {
  plan: ShelfDeletionPlan;
  /** Null means that nobody takes the shelf over. */
  onChange: (successorId: string | null) => void;
}

export function ShelfHandoverField({ plan, onChange }: ShelfHandoverFieldProps): ReactElement {
  const { child, isOwner, otherMembers, successorCandidates, successor } = plan;
  const removesAccess = isOwner && !successor && otherMembers.length > 0;
  return (
    <Section title={`${child.name}’s shelf`}>
      {successorCandidates.length > 0 && (
        <ListGroup>
          {successorCandidates.map(({ userId, displayName }) => (
            <RadioRow
              key={userId}
              label={`Hand it to ${displayName}`}
              leading={<Avatar name={displayName} size={32} variant="tinted" />}
              isSelected={userId === successor?.userId}
              onSelect={() => onChange(userId)}
            />
          ))}
          <RadioRow
            label="Stop sharing it"
            leading={<IconTile icon={CloudOff} />}
            isSelected={!successor}
            onSelect={() => onChange(null)}
          />
        </ListGroup>
      )}
      <Banner tone={removesAccess ? 'warning' : 'info'} message={describeDeletionPlan(plan)} />
    </Section>
  );
}
