import { isAdultOnly, isSameTill, livePasses, shopKey, type Child, type ShopRule } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Panel, Row } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Notice, ProblemNotice } from '@/components/notice';
import { useCommand } from '@/features/commands/use-command';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { ruleShop, type ShopInView } from '../shop-commands';
import { SHOP_EMBLEMS, type ShopStanding } from '../shop-emblems';

function standingOf({ listed, entry }: ShopInView): ShopStanding {
  if (listed?.rule !== 'allow' || !entry) return listed?.rule ?? 'none';
  return listed.tills.some((till) => isSameTill(till, entry.till)) ? 'allow' : 'elsewhere';
}

/** How the card treats one shop, and the other ways that it could. */
export function ShopRulePanel({ child, shop }: { child: Child; shop: ShopInView }): ReactNode {
  const t = useTexts();
  const offline = useOfflineReason();
  const { send, busy, problem, sheet } = useCommand();
  const [pressed, setPressed] = useState<ShopRule | null>();
  const standing = standingOf(shop);
  const key = shopKey({ shopName: shop.name, country: shop.country });
  const pass = livePasses(child.passes, useNow()).find((each) => shopKey(each) === key);
  const forAdults = (shop.entry ? [shop.entry.till] : shop.listed?.tills)?.some(({ mcc }) =>
    isAdultOnly(mcc),
  );

  const passHolds =
    pass && t.shops.passStillHolds(t.format.money(pass.amountCents), t.format.time(pass.expiresAt));

  function offer(rule: ShopRule | null): ReactNode {
    const detail = [t.shops.means[rule ?? 'none'], rule === 'block' && passHolds].filter(Boolean).join(' ');

    return (
      <Button
        grow
        look={rule === 'block' ? 'danger' : 'tonal'}
        label={t.shops.action[rule ?? 'remove']}
        busy={busy && pressed === rule}
        disabled={offline !== undefined || (busy && pressed !== rule)}
        onPress={() => {
          setPressed(rule);
          void send(ruleShop(child.id, shop, rule), { confirm: { detail } });
        }}
      />
    );
  }

  return (
    <Panel>
      <ListItem
        emblem={SHOP_EMBLEMS[standing]}
        title={t.shops.standing[standing]}
        detail={t.shops.means[standing]}
      />
      {passHolds && standing === 'block' && <Notice icon="clock" ink="waiting" text={passHolds} />}
      <ProblemNotice problem={problem} />
      {offline && !problem && (
        <AppText kind="detail" ink="quiet" centred>
          {offline}
        </AppText>
      )}
      <Row gap="sm" wrap>
        {standing !== 'allow' && !forAdults && offer('allow')}
        {shop.listed && offer(null)}
        {standing !== 'block' && offer('block')}
      </Row>
      {sheet}
    </Panel>
  );
}
