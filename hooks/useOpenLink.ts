import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { toast } from 'sonner-native';

import { appStrings } from '@/constants/strings/app';

/** Opens an app path from the server, such as `trips/<id>`. */
export function useOpenLink(): (link: string) => void {
  const linkTo = useLinkTo();
  return useCallback(
    (link) => {
      try {
        linkTo(`/${link}`);
      } catch {
        // A newer server can link to a screen that this version does not have.
        toast.error(appStrings.unknownLink);
      }
    },
    [linkTo],
  );
}
