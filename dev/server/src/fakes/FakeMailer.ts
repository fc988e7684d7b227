import type { Mail, Mailer } from '@crochet/server/modules/auth/Mailer';

const MAGIC_LINK = /https?:\S+code=(\S+)/;

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    return Promise.resolve();
  }

  /** Returns the link in the latest mail to `email`. */
  getMagicLink(email: string): { url: string; code: string } {
    const mail = this.sentMails.findLast(({ to }) => to === email);
    const [url, code] = MAGIC_LINK.exec(mail?.text ?? '') ?? [];
    if (url === undefined || code === undefined) {
      throw new Error(`No magic link was sent to ${email}`);
    }
    return { url, code };
  }
}
