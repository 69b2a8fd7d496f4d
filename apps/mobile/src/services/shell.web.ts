import type { Shell } from './shell';

export const shell: Shell = {
  applyTheme({ appearance, canvas, language, title }) {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    page.style.backgroundColor = canvas;
    document.title = title;
  },
  keepForOffline() {
    // Browsers offer service workers over HTTPS and on localhost only.
    if (__DEV__ || !window.isSecureContext) return;
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
  },
  // The likeliest cause is a screen's script that an upgrade has replaced.
  recover: () => window.location.reload(),
};
