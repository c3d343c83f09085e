import { Platform } from 'react-native';

import {
  buildCallUrl,
  buildEmailUrl,
  buildMapsUrl,
  buildMessageUrl,
  type MessageDraft,
} from '../domain/externalLinks';
import { useLocale } from '../store/environmentStore';
import { useShowToast } from '../store/toastStore';
import { useRunAction } from './useRunAction';

interface ExternalLinks {
  callPhone: (phone: string) => void;
  sendMessage: (phone: string, draft?: MessageDraft) => void;
  sendEmail: (email: string, draft?: MessageDraft) => void;
  openMaps: (location: string) => void;
}

/** Each function opens another app, or shows a toast that says why it could not. */
export function useExternalLinks(): ExternalLinks {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const { regionCode } = useLocale();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';

  function openLink(buildUrl: () => string | null, failureMessage: string): void {
    runAction(async ({ links }) => {
      const url = buildUrl();
      if (url === null) {
        showToast({ message: 'That phone number has no digits to dial.', tone: 'warning' });
      } else if (await links.canOpenUrl(url)) {
        await links.openUrl(url);
      } else {
        showToast({ message: failureMessage, tone: 'warning' });
      }
    }, failureMessage);
  }

  return {
    callPhone: (phone) => openLink(() => buildCallUrl(phone, regionCode), 'Calling not available'),
    sendMessage: (phone, draft) =>
      openLink(
        () => buildMessageUrl(phone, regionCode, platform, draft?.body),
        "Couldn't open Messages",
      ),
    sendEmail: (email, draft) =>
      openLink(() => buildEmailUrl(email, draft), "Couldn't open an e-mail app"),
    openMaps: (location) => openLink(() => buildMapsUrl(location, platform), "Couldn't open Maps"),
  };
}
