import type { ReactNode } from 'react';

import { SettingSelect } from './SettingSelect';

export function FailuresSection(): ReactNode {
  return (
    <fieldset>
      <legend>Failures</legend>
      <SettingSelect
        name="network"
        label="Network"
        optionLabels={{ online: 'Online', offline: 'Offline' }}
      />
      <SettingSelect
        name="server"
        label="Server"
        optionLabels={{
          normal: 'Normal',
          slow: 'Slow',
          unresponsive: 'Times out',
          failing: 'Returns 503',
        }}
      />
      <SettingSelect
        name="camera"
        label="Camera"
        optionLabels={{
          granted: 'Allowed',
          undetermined: 'Not asked yet',
          denied: 'Denied',
          unavailable: 'No camera',
        }}
      />
      <SettingSelect
        name="storage"
        label="Storage"
        optionLabels={{ normal: 'Normal', writeFailure: 'Writes fail', readFailure: 'Reads fail' }}
      />
    </fieldset>
  );
}
