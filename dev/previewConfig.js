const origin = `http://${window.location.hostname}`;

/** End-to-end tests set `window.previewConfig` to their own server, with no `toolsUrl`. */
export const previewConfig = window.previewConfig ?? { apiUrl: `${origin}:4000`, toolsUrl: `${origin}:4001` };
