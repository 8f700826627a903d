import { mentionText, type Mention } from '@waxwing/client/conversations/words';

/** Not straight after a Latin letter or a digit, where it would be part of an e-mail address. */
const BEGUN = /(?<!\w)[@＠]([^\s@＠]{0,40})$/;

/** What has been typed of a name just before the cursor, and the way to finish it. */
export function mentionInProgress(text: string, cursor: number) {
  const match = BEGUN.exec(text.slice(0, cursor));
  if (!match) return undefined;
  return {
    typed: match[1] ?? '',
    finish: (mention: Mention) =>
      `${text.slice(0, match.index)}${mentionText(mention)} ${text.slice(cursor).replace(/^ /, '')}`,
  };
}
