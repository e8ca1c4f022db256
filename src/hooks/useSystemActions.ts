import { useServices } from './useServices';
import { useShowToast } from './useToast';

/** Hands text or a link to another app, and tells the cook when that fails. */
export function useSystemActions() {
  const { device } = useServices();
  const showToast = useShowToast();
  const showFailure = (message: string) => () =>
    showToast({ tone: 'warning', message });
  return {
    shareText: (text: string) =>
      device.shareText(text).catch(showFailure("Couldn't share. Try again.")),
    openUrl: (url: string) =>
      device.openUrl(url).catch(showFailure("Couldn't open this link.")),
  };
}
