import { createElement } from './domElements';

const BANNER_DURATION_MS = 4000;

/** Shows what the phone's system would show above the app, such as a notification. */
export function showSystemBanner(title: string, body: string, onTap?: () => void): void {
  const banner = createElement(
    'div',
    { className: 'system-banner', role: 'status' },
    createElement('strong', {}, title),
    createElement('span', {}, body),
  );
  if (onTap) {
    const openTarget = (): void => {
      banner.remove();
      onTap();
    };
    banner.append(createElement('button', { onclick: openTarget }, 'Open'));
  }
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
