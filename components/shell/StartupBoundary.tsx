import type { ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';
import { UnreadableSettingsScreen } from './UnreadableSettingsScreen';
import { useStartup } from '../../hooks/useStartup';
import { useSettingsStore } from '../../hooks/useStoreState';

/** Renders `children` only when stored data has loaded and the passcode is known. */
export function StartupBoundary({ children }: { children: ReactNode }) {
  const { status, retryLoad } = useStartup();
  const settingsFailure = useSettingsStore((state) => state.parseFailure);

  if (status === 'loading') return null;
  if (status === 'failed') {
    return (
      <ErrorScreen
        title="Your hunts didn’t load"
        message="The phone’s storage didn’t answer. Nothing has been changed."
        actionLabel="Try again"
        onAction={() => void retryLoad()}
      />
    );
  }
  return settingsFailure ? <UnreadableSettingsScreen failure={settingsFailure} /> : children;
}
