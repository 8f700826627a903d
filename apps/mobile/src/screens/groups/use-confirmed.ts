import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import type { groups } from '../../i18n/en/groups';
import { askToConfirm } from '../../store/prompt';

type Question = keyof typeof groups.questions;

const HARMLESS: Question[] = ['appoint', 'confirmKey', 'approveAll'];

/** An action that first puts its question, which may be about someone or something by name. */
export function useConfirmed(question: Question, perform: () => Promise<unknown>, name = '') {
  const { t } = useTranslation();
  const { run, busy } = useAction(perform);
  const onPress = () =>
    askToConfirm({
      title: t(`groups.questions.${question}.title`, { name }),
      message: t(`groups.questions.${question}.message`),
      action: t(`groups.questions.${question}.action`),
      destructive: !HARMLESS.includes(question),
      onConfirm: run,
    });
  return { onPress, busy };
}
