import { type ReactNode, useState } from 'react';

import type { AssignableRole } from '@/api/sharing';

import { createSampleInvite } from '../sampleData/createSampleInvite';
import type { PhoneHandle } from './PhoneHandle';

/** Lets one phone try the roles that need another person's invite. */
export function SharingSection({ phone }: { phone: PhoneHandle }): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function openSampleInvite(role: AssignableRole): Promise<void> {
    const controls = phone.getControls();
    if (!controls) return;
    setErrorMessage(null);
    try {
      const code = await createSampleInvite(controls.services, role);
      controls.deliverUrl(`oncemore://invite/${code}`);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <fieldset>
      <legend>Invite from a sample family</legend>
      <div className="actions">
        <button onClick={() => void openSampleInvite('partner')}>As a partner</button>
        <button onClick={() => void openSampleInvite('supporter')}>As a supporter</button>
      </div>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </fieldset>
  );
}
