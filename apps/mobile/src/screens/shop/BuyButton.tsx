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

interface BuyButtonProps<Item> {
  item: Item;
  label: string;
  /** I have this very item, so only the news of buying it shows. */
  held?: boolean;
  /** What I have of the things on sale. When it changes, an awaited purchase has arrived. */
  holding: string | number | undefined;
  thanksFor: (item: Item) => string | Promise<string>;
}

interface News {
  text: string;
  /** It shows for as long as these still match. */
  about: { itemId: ProductId } | { holding: unknown };
}

export function BuyButton<Item extends { id: ProductId }>(props: BuyButtonProps<Item>) {
  const { item, label, held, holding, thanksFor } = props;
  const { t } = useTranslation();
  const { shop } = useMessenger();
  const { haptics } = usePlatform();
  const isOffline = useIsOffline();
  const [news, setNews] = useState<News>();
  const buy = useAction((wanted: Item) => shop.buy(wanted.id), {
    inline: true,
    async onSuccess(outcome, bought) {
      if (outcome === 'delivered') {
        haptics.play('success');
        setNews({ text: await thanksFor(bought), about: { itemId: bought.id } });
      } else if (outcome !== 'cancelled') {
        setNews({ text: t(`shop.${outcome}`), about: { holding } });
      }
    },
  });
  const isCurrent = ({ about }: News) =>
    'itemId' in about ? about.itemId === item.id : about.holding === holding;
  if (news && !isCurrent(news)) setNews(undefined);

  function press() {
    setNews(undefined);
    buy.run(item);
  }

  return (
    <>
      {buy.error ? <ErrorText>{buy.error}</ErrorText> : null}
      {news && <Note>{news.text}</Note>}
      {isOffline && !held && <Note>{t('shop.offline')}</Note>}
      {!held && <Button label={label} busy={buy.busy} disabled={isOffline} onPress={press} />}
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
