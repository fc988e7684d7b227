/* global document, fetch, location, URLSearchParams, window */

const MESSAGE_BY_ERROR_CODE = {
  invalid_code: 'This link has expired or was already used. Ask for a new one.',
  invalid_request: 'Check the e-mail address and try again.',
  rate_limited: 'You have asked for several links. Use the latest one, or try again in 15 minutes.',
};
const DEFAULT_ERROR_MESSAGE = 'That did not work. Check your connection and try again.';

const code = new URLSearchParams(location.hash.slice(1)).get('code');
/** Kept so that a failed deletion can be retried after the single-use code is consumed. */
let session;

async function sendRequest(path, options) {
  const response = await fetch(`..${path}`, options);
  const body = await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(body.message), { code: body.code });
  }
  return body;
}

function postJson(path, body) {
  return sendRequest(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

function showSection(id) {
  for (const section of document.querySelectorAll('section')) {
    section.hidden = section.id !== id;
  }
}

function showError(error) {
  if (error.code === 'invalid_code') {
    showSection('request');
  }
  document.getElementById('error').textContent = MESSAGE_BY_ERROR_CODE[error.code] ?? DEFAULT_ERROR_MESSAGE;
}

function handleSubmit(formId, submitForm) {
  const form = document.getElementById(formId);
  const button = form.querySelector('button');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    document.getElementById('error').textContent = '';
    button.disabled = true;
    await submitForm().catch(showError);
    button.disabled = false;
  });
}

async function showConfirmation() {
  const { email } = await postJson('/auth/inspect', { code });
  document.getElementById('account-email').textContent = email;
  showSection('confirm');
}

handleSubmit('request-form', async () => {
  const email = document.getElementById('email').value;
  await postJson('/auth/magic-link', { email, target: 'accountDeletion' });
  document.getElementById('sent-email').textContent = email;
  showSection('sent');
});

handleSubmit('confirm-form', async () => {
  session ??= await postJson('/auth/verify', { code });
  const headers = { authorization: `Bearer ${session.accessToken}` };
  const { needsManualAppleRevocation } = await sendRequest('/account', { method: 'DELETE', headers });
  document.getElementById('apple-revocation').hidden = !needsManualAppleRevocation;
  showSection('deleted');
});

// Opening the mailed link in the tab that requested it changes only the fragment.
window.addEventListener('hashchange', () => location.reload());

if (code) {
  await showConfirmation().catch(showError);
} else {
  showSection('request');
}
