/* global document, location, URLSearchParams */

// This page sends no request, so a mail scanner that runs scripts cannot consume the code either.
const code = new URLSearchParams(location.hash.slice(1)).get('code');

if (code) {
  document.getElementById('open-app').href = `crochet://auth/open#code=${encodeURIComponent(code)}`;
}
document.getElementById(code ? 'complete-link' : 'incomplete-link').hidden = false;
