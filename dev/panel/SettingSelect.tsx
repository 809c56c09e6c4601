import type { ReactNode } from 'react';

import { type PreviewSettings, usePreviewSettings } from '../previewSettings';

type ChoiceName = Exclude<keyof PreviewSettings, 'serverUrl' | 'clockOffsetMs'>;

interface SettingSelectProps<Name extends ChoiceName> {
  name: Name;
  label: string;
  optionLabels: Record<PreviewSettings[Name], string>;
}

export function SettingSelect<Name extends ChoiceName>({
  name,
  label,
  optionLabels,
}: SettingSelectProps<Name>): ReactNode {
  const value = usePreviewSettings((settings) => settings[name]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={(event) => usePreviewSettings.setState({ [name]: event.target.value })}
      >
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
