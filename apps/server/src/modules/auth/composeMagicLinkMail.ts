import type { MagicLinkTarget } from '@crochet/contracts';

import type { Mail } from './Mailer';

/** The code goes in the URL's fragment, which a mail scanner's GET does not send and no access log records. */
const TEMPLATES: Record<MagicLinkTarget, { path: string; subject: string; instruction: string; action: string }> = {
  app: {
    path: '/auth/open#code=',
    subject: 'Sign in to Crochet Companion',
    instruction: 'Open this link on the phone or tablet where you use the app.',
    action: 'Sign in',
  },
  admin: {
    path: '/admin/#/auth-callback?code=',
    subject: 'Sign in to the Crochet Companion admin',
    instruction: 'Open this link in the browser where you edit the library.',
    action: 'Sign in',
  },
  accountDeletion: {
    path: '/account/delete#code=',
    subject: 'Delete your Crochet Companion account',
    instruction: 'Open this link to continue. Nothing is deleted until you confirm.',
    action: 'Continue',
  },
};

interface MagicLink {
  email: string;
  target: MagicLinkTarget;
  publicUrl: string;
  code: string;
  lifetimeMinutes: number;
}

export function composeMagicLinkMail({ email, target, publicUrl, code, lifetimeMinutes }: MagicLink): Mail {
  const { path, subject, instruction, action } = TEMPLATES[target];
  const url = publicUrl + path + code;
  const footer = `The link works once, for ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this e-mail.`;
  return {
    to: email,
    subject,
    text: `${instruction}\n\n${url}\n\n${footer}\n`,
    html: `<div style="font: 16px/1.5 sans-serif; max-width: 480px">
  <h1 style="font: 600 24px Georgia, serif">${subject}</h1>
  <p>${instruction}</p>
  <p><a href="${url}" style="display: inline-block; padding: 12px 28px; border-radius: 24px; background: #A84A32;
    color: #FFFFFF; font-weight: bold; text-decoration: none">${action}</a></p>
  <p>${footer}</p>
  <p style="font-size: 13px">If the button does not work, copy this link:<br>
    <span style="word-break: break-all">${url}</span></p>
</div>`,
  };
}
