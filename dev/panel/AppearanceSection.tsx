import type { ChangeEvent, ReactNode } from 'react';

import { usePreviewSettings } from '../previewSettings';
import type { PhoneHandle } from './PhoneHandle';
import { SettingSelect } from './SettingSelect';

export function AppearanceSection({ phone }: { phone: PhoneHandle }): ReactNode {
  const platform = usePreviewSettings((settings) => settings.platform);
  return (
    <fieldset>
      <legend>Phone</legend>
      <SettingSelect
        name="platform"
        label="Look"
        optionLabels={{ ios: 'iOS', android: 'Android' }}
      />
      <SettingSelect
        name="textSize"
        label="Text size"
        optionLabels={{ '100%': '100%', '200%': '200%' }}
      />
      <label>
        Color scheme
        <select onChange={setColorScheme}>
          <option value="light dark">System</option>
          <option value="light">Light</option>
          <option value="dark">Dark</option>
        </select>
      </label>
      {platform === 'android' && (
        <button onClick={() => phone.getControls()?.pressBack()}>Press the back button</button>
      )}
    </fieldset>
  );
}

/** An iframe's `prefers-color-scheme` follows the `color-scheme` of the page that embeds it. */
function setColorScheme(event: ChangeEvent<HTMLSelectElement>): void {
  document.documentElement.style.colorScheme = event.target.value;
}
