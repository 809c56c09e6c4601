import { type ReactNode, useState } from 'react';

import type { PhoneHandle } from './PhoneHandle';

export function LinksSection({ phone }: { phone: PhoneHandle }): ReactNode {
  const [url, setUrl] = useState('oncemore://');
  return (
    <fieldset>
      <legend>Links</legend>
      <label>
        URL
        <input type="url" value={url} onChange={(event) => setUrl(event.target.value)} />
      </label>
      <div className="actions">
        <button onClick={() => void phone.getControls()?.openUrl(url)}>Open</button>
        <button
          disabled={!url.startsWith('oncemore:')}
          onClick={() => phone.restartApp({ link: url })}
        >
          Open from a cold start
        </button>
      </div>
    </fieldset>
  );
}
