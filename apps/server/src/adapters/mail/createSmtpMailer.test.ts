import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './createSmtpMailer';

const LINK = `https://crochet.example/auth/open#code=${'a'.repeat(43)}`;
const MAIL = { to: 'ada@example.com', subject: 'Sign in', text: LINK, html: `<a href="${LINK}">Sign in</a>` };

async function createMailer(password) {
  const receivedMails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (credentials, _session, done) =>
      credentials.password === 'secret'
        ? done(null, { user: credentials.username })
        : done(new Error('Wrong password')),
    onData: async (stream, _session, done) => {
      receivedMails.push(await PostalMime.parse(await buffer(stream)));
      done();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://crochet:${password}@127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'Crochet <hello@crochet.example>',
  });
  return { mailer, receivedMails };
}

it('delivers a mail with its link intact', async () => {
  const { mailer, receivedMails } = await createMailer('secret');

  await mailer.sendMail(MAIL);

  expect(receivedMails).toMatchObject([
    {
      from: { name: 'Crochet', address: 'hello@crochet.example' },
      to: [{ address: 'ada@example.com' }],
      text: expect.stringContaining(LINK),
      html: expect.stringContaining(LINK),
    },
  ]);
});

it('throws when the SMTP server rejects the credentials', async () => {
  const { mailer } = await createMailer('incorrect');

  await expect(mailer.sendMail(MAIL)).rejects.toThrow('Wrong password');
});
