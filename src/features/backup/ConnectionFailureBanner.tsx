import { type ReactElement, useEffect } from 'react';

import { useBackupController, useBackupState } from './BackupProvider';
import { FailureBanner } from './FailureBanner';

/** Says why the last attempt to connect failed, until the user leaves the screen. */
export function ConnectionFailureBanner(): ReactElement | null {
  const controller = useBackupController();
  const failure = useBackupState((state) => state.connectionFailure);
  useEffect(() => () => controller.clearConnectionFailure(), [controller]);
  return failure && <FailureBanner failure={failure} />;
}
