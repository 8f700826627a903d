import type { OpenLink } from '@waxwing/client/groups/links';
import type { Group } from '@waxwing/client/groups/view';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useMessenger } from '../../../hooks/services';
import { useNow } from '../../../hooks/use-now';
import { useFormats } from '../../../i18n/formats';
import { useSeatNames } from '../../../queries/names';
import { useConfirmed } from '../use-confirmed';

/** Every admin's links. Only its maker holds a link's secret, but any admin can revoke it. */
export function OpenLinks({ group, links }: { group: Group; links: OpenLink[] }) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const reset = useConfirmed('resetLink', () => groups.links.reset(group.id));
  return (
    <>
      <SectionLabel>{t('groups.link.open')}</SectionLabel>
      {links.map((link) => (
        <LinkRow key={link.key} group={group} link={link} />
      ))}
      <ListRow
        destructive
        title={t('groups.link.reset')}
        subtitle={t('groups.link.resetHint')}
        {...reset}
      />
    </>
  );
}

function LinkRow({ group, link: { key, madeBy, madeAt } }: { group: Group; link: OpenLink }) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const day = useFormats().day(madeAt, useNow());
  const name = useSeatNames(group.id, [madeBy])(madeBy);
  const revoke = useConfirmed('revokeLink', () => groups.links.revoke(group.id, [key]));
  return (
    <ListRow
      title={madeBy === group.mySeatId ? t('groups.link.mine') : t('groups.link.theirs', { name })}
      subtitle={day}
      actions={<Button compact variant="quiet" label={t('groups.link.revoke')} {...revoke} />}
    />
  );
}
