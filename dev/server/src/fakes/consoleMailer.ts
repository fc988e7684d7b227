import type { Mailer } from '@crochet/server/modules/auth/Mailer';

export const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}`);
    return Promise.resolve();
  },
};
