import { HOME_COUNTRY, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Section } from '@/components/section';
import { useTexts } from '@/i18n/use-texts';

import { SHOP_EMBLEMS } from '../shop-emblems';

const SHOWN_AT_FIRST = 6;

export function ShopList({ child }: { child: Child }): ReactNode {
  const { shops: words, format } = useTexts();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const shops = [...child.shops].sort((one, other) => one.name.localeCompare(other.name));
  return (
    <Section title={words.title}>
      <Panel gap="sm">
        {shops.slice(0, most).map(({ id, name, country, rule }) => (
          <ListAction
            key={id}
            emblem={SHOP_EMBLEMS[rule]}
            title={name}
            detail={words.standing[rule] + (country === HOME_COUNTRY ? '' : ` · ${format.country(country)}`)}
            onPress={() => router.navigate(`/child/${child.id}/shop/${id}`)}
          />
        ))}
        {shops.length > most && (
          <Button look="plain" label={words.showAll(shops.length)} onPress={() => setMost(Infinity)} />
        )}
        <ListAction
          emblem={{ icon: 'plus', ink: 'quiet' }}
          title={words.add}
          detail={words.addDetail}
          onPress={() => router.navigate(`/child/${child.id}/statement`)}
        />
      </Panel>
    </Section>
  );
}
