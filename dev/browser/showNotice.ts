import { colors, fontFamilies } from '../../src/theme/tokens';

const NOTICE_DURATION_MS = 2500;

/** Briefly shows what a fake received, where a device would have left the app. */
export function showNotice(message: string): void {
  const notice = document.createElement('div');
  notice.textContent = message;
  notice.ariaHidden = 'true';
  notice.style.cssText = `position: fixed; top: 8px; left: 50%; translate: -50%; z-index: 10000;
    max-width: 90vw; padding: 6px 14px; border-radius: 16px; pointer-events: none;
    overflow: hidden; text-overflow: ellipsis; white-space: nowrap;
    font: 12px ${fontFamilies.medium}; color: ${colors.background}; background: ${colors.textPrimary}`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
