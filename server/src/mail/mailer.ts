import nodemailer from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  /** Messages are plain text, so users' text in them needs no escaping. */
  text: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: senderAddress });
    },
  };
}
