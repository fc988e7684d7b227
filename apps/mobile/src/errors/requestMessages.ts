import { type ApiErrorCode, MAX_PDF_PAGE_COUNT, PDF_TIMEOUT_MS } from '@crochet/contracts';

import type { ConnectionErrorCode } from '../api/ConnectionError';

const SERVER_PROBLEM = 'Our server has a problem. Please try again in a moment.';

export const CONNECTION_MESSAGES: Record<ConnectionErrorCode, string> = {
  offline: 'Try again when you are back online.',
  unreachable: 'We could not reach the server. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  aborted: 'Cancelled',
  invalid_response: 'We could not read the reply. Check that your Wi-Fi works and the app is up to date.',
};

/** A code without an entry gets the general message. */
export const API_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_code: 'This sign-in link has expired or was already used. Ask for a new one.',
  invalid_identity_token: 'That sign-in could not be confirmed. Try again, or use your e-mail address.',
  unauthenticated: 'Please sign in again, in Settings.',
  account_deleted: 'This account has been deleted.',
  account_required: 'Sign in to use this.',
  pro_required: 'This is part of Pro.',
  invalid_purchase: 'The store did not confirm this purchase. Try “Restore purchases” in a moment.',
  purchase_in_use: 'This subscription belongs to another account. Sign in to that account to use Pro.',
  media_quota_exceeded: 'Your account has no room for more photos. Deleted photos free their space after 30 days.',
  not_found: 'This is no longer available.',
  feature_unavailable: 'This is not available at the moment.',
  payload_too_large: 'That file is too large.',
  unsupported_media_type: 'That type of file cannot be used.',
  pdf_invalid: 'This file is damaged, or is not a PDF. Download it again and try the new copy.',
  pdf_encrypted: 'This PDF is locked with a password. Open it, copy its text and paste it here.',
  pdf_scanned:
    'This PDF is a scan, so it holds pictures and no text. Take screenshots of it, then choose those photos.',
  pdf_too_long: `This PDF has more than ${MAX_PDF_PAGE_COUNT} pages. Copy the pattern that you want and paste it here.`,
  pdf_too_complex: `This PDF is too complex to read within ${PDF_TIMEOUT_MS / 1000} seconds. Copy its text and paste it here.`,
  ai_quota_exceeded: 'You have no free uses of this tool left this month.',
  ai_refused: 'The AI could not help with that. Keep to crochet, and try other words.',
  ai_no_crochet: 'We could not see any crochet in this photo. Try a closer one, in good light.',
  ai_no_speech: 'We could not hear any words. Hold the button for as long as you speak.',
  ai_unknown_stitch: 'The AI does not know this either. Look for it in the pattern’s own notes.',
  ai_unknown_yarn: 'The AI does not know this yarn. Enter the details from its label instead.',
  ai_invalid_output: 'The AI’s answer did not pass our checks. Try again, or ask for something simpler.',
  ai_unavailable: 'The AI service is not answering. Please try again in a few minutes.',
  ai_request_pending: 'The AI is still working on your last request. Please try again in a minute.',
  rate_limited: 'Too many tries. Please wait a few minutes.',
  internal_error: SERVER_PROBLEM,
  service_unavailable: SERVER_PROBLEM,
};
