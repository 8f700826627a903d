import type { ProductId } from '@waxwing/shared/billing/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Text } from '../../components/Text';
import { useMessenger, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsOffline } from '../../hooks/use-is-offline';
import { showToast } from '../../store/toast';

interface BuyButtonProps<Item> {
  item: Item;
  label: string;
  disabled?: boolean;
  /** What I have of the thing on sale. When it changes, an awaited purchase has arrived. */
  holding: string | number | undefined;
  thanksFor: (item: Item) => string | Promise<string>;
}

export function BuyButton<Item extends { id: ProductId }>(props: BuyButtonProps<Item>) {
  const { item, label, disabled, holding, thanksFor } = props;
  const { t } = useTranslation();
  const { shop } = useMessenger();
  const { haptics } = usePlatform();
  const isOffline = useIsOffline();
  const [wait, setWait] = useState<{ cause: 'pending' | 'delayed'; holding: unknown }>();
  const buy = useAction((wanted: Item) => shop.buy(wanted.id), {
    inline: true,
    async onSuccess(outcome, bought) {
      if (outcome === 'pending' || outcome === 'delayed') setWait({ cause: outcome, holding });
      if (outcome !== 'delivered') return;
      haptics.play('success');
      showToast(await thanksFor(bought));
    },
  });
  if (wait && wait.holding !== holding) setWait(undefined);

  return (
    <>
      {buy.error ? <ErrorText>{buy.error}</ErrorText> : null}
      {wait && <Note>{t(`shop.${wait.cause}`)}</Note>}
      {isOffline && <Note>{t('shop.offline')}</Note>}
      <Button
        label={label}
        busy={buy.busy}
        disabled={isOffline || disabled}
        onPress={() => buy.run(item)}
      />
    </>
  );
}

function Note({ children }: { children: string }) {
  useAnnouncement(children);
  return (
    <Text role="status" variant="strongCaption" centered>
      {children}
    </Text>
  );
}
