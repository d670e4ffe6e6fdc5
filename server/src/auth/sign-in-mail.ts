import type { Locale } from '@kikicho/domain';
import type { MailMessage } from './mailer';

const SIGN_IN_MAIL_TEXT: Record<Locale, { subject: string; intro: string; footer: string }> = {
  en: {
    subject: 'Your Kikicho sign-in code',
    intro: 'Enter this code in Kikicho to sign in:',
    footer:
      'It works once, for 10 minutes. If you did not ask for it, you can ignore this message.',
  },
  ko: {
    subject: '키키초 로그인 코드',
    intro: '키키초에 아래 코드를 입력해 로그인하세요.',
    footer:
      '이 코드는 10분 동안 한 번만 사용할 수 있습니다. 요청하신 적이 없다면 이 메일은 무시하셔도 됩니다.',
  },
  ja: {
    subject: '利き帳のログインコード',
    intro: '利き帳に次のコードを入力してログインしてください。',
    footer:
      'このコードは10分間、1回のみ有効です。お心当たりがない場合は、このメールを破棄してください。',
  },
};

export function buildSignInMail(email: string, code: string, locale: Locale): MailMessage {
  const { subject, intro, footer } = SIGN_IN_MAIL_TEXT[locale];
  return { to: email, subject, text: `${intro}\n\n${code}\n\n${footer}\n` };
}
