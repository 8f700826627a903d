import { CODE_LIFETIME_MS } from '@waxwing/shared/accounts/limits';
import { languageOf, type Language } from '@waxwing/shared/languages';
import { MINUTE_MS } from '@waxwing/shared/time';
import type { CodePurpose } from './codes';

export interface CodeWording {
  subject: string;
  /** Short enough at sign-in for one SMS, which holds 70 characters outside the GSM alphabet. */
  message: (code: string) => string;
  /** Only a mail has room for this. */
  unasked: string;
}

const MINUTES = CODE_LIFETIME_MS / MINUTE_MS;

const inEnglish = (name: string): CodeWording => ({
  subject: `Your ${name}`,
  message: (code) => `${code} is your ${name}. It works for ${MINUTES} minutes. Never share it.`,
  unasked: 'If you did not ask for it, ignore this message.',
});

const SIGN_IN: Record<Language, CodeWording> = {
  en: inEnglish('Waxwing code'),
  es: {
    subject: 'Tu código de Waxwing',
    message: (code) => `${code} es tu código de Waxwing. Vale ${MINUTES} minutos. No lo compartas.`,
    unasked: 'Si no lo pediste, ignora este mensaje.',
  },
  pt: {
    subject: 'Seu código do Waxwing',
    message: (code) =>
      `${code} é seu código do Waxwing. Vale por ${MINUTES} minutos. Não compartilhe.`,
    unasked: 'Se você não pediu este código, ignore esta mensagem.',
  },
  ar: {
    subject: 'رمزك في Waxwing',
    message: (code) => `رمزك في Waxwing هو ${code}. صالح لمدة ${MINUTES} دقائق. لا تشاركه مع أحد.`,
    unasked: 'إن لم تطلبه فتجاهل هذه الرسالة.',
  },
  zh: {
    subject: '你的 Waxwing 验证码',
    message: (code) => `你的 Waxwing 验证码是 ${code}，${MINUTES} 分钟内有效。请勿告诉他人。`,
    unasked: '如非本人操作，请忽略此邮件。',
  },
  ja: {
    subject: 'Waxwingの認証コード',
    message: (code) =>
      `Waxwingの認証コードは ${code} です。${MINUTES}分間有効です。他人には教えないでください。`,
    unasked: 'お心当たりがない場合は、このメールを無視してください。',
  },
};

/** The web pages that ask for these are in English. */
const ON_THE_WEB = {
  'back office': inEnglish('code for the Waxwing back office'),
  deletion: inEnglish('code to delete your Waxwing account'),
};

export const codeWording = (purpose: CodePurpose, language = 'en'): CodeWording =>
  purpose === 'sign-in' ? SIGN_IN[languageOf(language) ?? 'en'] : ON_THE_WEB[purpose];
