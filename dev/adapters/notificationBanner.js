import './notificationBanner.css';

const BANNER_DURATION_MS = 8000;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** With a `tag`, removes the banner only if it shows that notification. */
export function removeBanner(tag) {
  const banner = document.querySelector('.notification-banner');
  if (!tag || banner?.dataset.tag === tag) banner?.remove();
}

/** Imitates a phone's notification banner. A new one replaces the previous. */
export function showBanner({ tag, title, body, onPress }) {
  const banner = createElement('div', { className: 'notification-banner', role: 'alert' });
  banner.dataset.tag = tag;
  banner.append(
    createElement('small', { textContent: 'Haulnote · now' }),
    createElement('strong', { textContent: title }),
    createElement('span', { textContent: body }),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });

  removeBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
