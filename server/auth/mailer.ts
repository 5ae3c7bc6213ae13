import { createTransport } from 'nodemailer';
import type { Language } from '../../contracts/language';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../contracts/limits';

const SMTP_TIMEOUT_MS = 10_000;

const CODE_MESSAGES: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: code => ({
    subject: `${code} is your Nimbo code`,
    text: [
      'Enter this code in Nimbo to sign in:',
      code,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  }),
  es: code => ({
    subject: `${code} es tu código de Nimbo`,
    text: [
      'Escribe este código en Nimbo para iniciar sesión:',
      code,
      `Solo sirve una vez y caduca en ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos. No lo compartas con nadie.`,
      'Si no lo has pedido, puedes ignorar este correo.',
    ].join('\n\n'),
  }),
};

export interface Mailer {
  sendSignInCode: (email: string, code: string, language: Language) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code, language) {
      await transport.sendMail({
        from: { name: 'Nimbo', address: senderAddress },
        to: { name: '', address: email },
        headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
        ...CODE_MESSAGES[language](code),
      });
    },
  };
}
