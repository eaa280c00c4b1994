import type { LocalNotification, NotificationService } from '@/device/types';
import { darkColors } from '@/theme/colors';
import { fonts, radius, spacing } from '@/theme/tokens';

import { logDeviceOutput } from './deviceLog';

const TOAST_DURATION_MS = 6000;
const TOAST_STYLE = `
  position: fixed; z-index: 10000; top: ${spacing.sm}px; left: 50%; transform: translateX(-50%);
  box-sizing: border-box; width: min(400px, 100vw - ${spacing.lg}px);
  padding: ${spacing.md}px ${spacing.lg}px; cursor: pointer;
  border: 1px solid ${darkColors.border}; border-radius: ${radius.card}px;
  background: ${darkColors.panel}; color: ${darkColors.text};
  font: 14px/20px ${fonts.regular}, sans-serif`;

const tapListeners = new Set<(notificationId: string) => void>();
let visibleToast: HTMLElement | undefined;

function createToast({ id, title, body }: LocalNotification): HTMLElement {
  const heading = document.createElement('div');
  heading.textContent = title;
  heading.style.fontFamily = `${fonts.semibold}, sans-serif`;

  const toast = document.createElement('div');
  toast.role = 'status';
  toast.dataset.testid = 'notification';
  toast.style.cssText = TOAST_STYLE;
  toast.append(heading, body);
  toast.onclick = () => {
    toast.remove();
    tapListeners.forEach((listener) => listener(id));
  };
  return toast;
}

export const notifications: NotificationService = {
  async showNotification(notification) {
    logDeviceOutput({ kind: 'notification', notification });
    const toast = createToast(notification);
    visibleToast?.remove();
    visibleToast = toast;
    document.body.append(toast);
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
