import { useMemo, useState } from 'react';

import { useServices } from './AppProvider';

/** `uri` is null when the file is absent, or after `markUnreadable` reports a decoding failure. */
export function usePhotoUri(fileName: string | null) {
  const { photoStorage } = useServices();
  const [unreadableFileName, setUnreadableFileName] = useState<string | null>(null);
  const uri = useMemo(
    () => fileName && photoStorage.getPhotoUri(fileName),
    [fileName, photoStorage],
  );
  return {
    uri: fileName === unreadableFileName ? null : uri,
    markUnreadable: () => setUnreadableFileName(fileName),
  };
}
