import type { Profile } from '@waxwing/shared/accounts/profile';
import { parsePublicId } from '@waxwing/shared/accounts/typed';
import { isRefusal } from '@waxwing/shared/errors';
import { attempt, isEqual, pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { askToConfirm } from '../../store/prompt';

type Draft = Pick<Profile, 'nickname' | 'publicId'>;
type Place = keyof Draft | 'form';

export type ProfileForm = ReturnType<typeof useProfileForm>;

function placeOf(error: unknown): Place {
  if (isRefusal(error, 'BAD_NICKNAME')) return 'nickname';
  return isRefusal(error, 'BAD_ID', 'ID_TAKEN', 'ID_ALREADY_CHANGED') ? 'publicId' : 'form';
}

export function useProfileForm(onSaved?: () => void) {
  const { t } = useTranslation();
  const client = useClient();
  const account = useAccount();
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const saved = pick(account, ['nickname', 'publicId']);
  const draft = { ...saved, ...edits };

  const save = useAction(() => client.updateAccount(draft), {
    inline: true,
    onSuccess: () => {
      setEdits({});
      onSaved?.();
    },
  });
  const errors: Partial<Record<Place, string>> = { [placeOf(save.cause)]: save.error };

  function edit(change: Partial<Draft>) {
    setEdits({ ...edits, ...change });
    save.clearError();
  }

  function submit() {
    const [, publicId] = attempt(() => parsePublicId(draft.publicId));
    // During setup nobody has the old ID yet, so there is nothing to warn of.
    if (!publicId || publicId === account.publicId || !account.nickname) {
      save.run();
      return;
    }
    askToConfirm({
      title: t('me.changeIdTitle', { publicId }),
      message: t('me.changeIdMessage'),
      action: t('me.changeId'),
      onConfirm: save.run,
    });
  }

  return {
    account,
    draft,
    errors,
    isEdited: !isEqual(draft, saved),
    busy: save.busy,
    edit,
    submit,
  };
}
