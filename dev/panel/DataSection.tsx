import type { ReactNode } from 'react';

import type { PhoneHandle } from './PhoneHandle';

export function DataSection({ phone }: { phone: PhoneHandle }): ReactNode {
  return (
    <fieldset>
      <legend>Data</legend>
      <div className="actions">
        <button onClick={() => phone.restartApp({ data: 'sample' })}>Sample family</button>
        <button onClick={() => phone.restartApp({ data: 'large' })}>1,000 books</button>
        <button onClick={() => phone.restartApp({ data: 'huge' })}>10,000 books</button>
        <button onClick={() => phone.restartApp({ data: 'empty' })}>Reset</button>
        <button onClick={() => phone.restartApp()}>Restart app</button>
      </div>
    </fieldset>
  );
}
