import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { Mailer } from '../../modules/auth/Mailer';
import { type Environment, parseEnvironment } from '../../settings/environment';

/** A user waits for this request; Nodemailer's own timeouts are minutes long. */
const TIMEOUT_MS = 10_000;

const variablesSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const { SMTP_URL, MAIL_FROM } = parseEnvironment(variablesSchema, environment);
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
