import { ageAt, type Category, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, Panel, Row } from '@/components/layout';
import { ListSwitch, type SwitchProps } from '@/components/list-item';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { Avatar } from '@/features/children/components/avatar';
import { useCommand } from '@/features/commands/use-command';
import { limitedName, limitRule } from '@/features/limits/describe-limit';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { acceptSuggestion, suggestionFor } from '../suggestion';

type Item = Category | `limit on ${Category | null}`;

/** Nothing here is saved until the guardian confirms it all at once. */
export function SuggestionScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const command = useCommand();
  const leave = useLeave();
  const [leftOut, setLeftOut] = useState<Partial<Record<Item, boolean>>>({});
  const { places, limits } = suggestionFor(child, now);
  const chosen = {
    places: places.filter((place) => !leftOut[place]),
    limits: limits.filter(({ category }) => !leftOut[`limit on ${category}`]),
  };
  const switchFor = (item: Item): SwitchProps => ({
    on: !leftOut[item],
    disabled: command.busy,
    onFlip: (on) => setLeftOut({ ...leftOut, [item]: !on }),
  });

  function accept(): void {
    void command.send(acceptSuggestion(child.id, chosen), { confirm: true, onDone: leave });
  }

  return (
    <Page
      title={t.setup.suggestion}
      exit="back"
      footer={
        <OnlineButton
          label={t.setup.accept}
          disabled={chosen.places.length + chosen.limits.length === 0}
          {...command.button}
          onPress={accept}
        />
      }
    >
      <Row>
        <Avatar child={child} size={56} />
        <Column grow>
          <AppText kind="heading">{t.setup.forAge(ageAt(child.birthDate, now))}</AppText>
          <AppText kind="small" ink="quiet">
            {t.setup.intro}
          </AppText>
        </Column>
      </Row>
      {places.length > 0 && (
        <Section title={t.setup.places}>
          <Panel gap="sm">
            {places.map((place) => (
              <ListSwitch
                key={place}
                emblem={CATEGORY_EMBLEMS[place]}
                title={t.restrictions.categories[place].name}
                detail={t.restrictions.categories[place].examples}
                {...switchFor(place)}
              />
            ))}
          </Panel>
        </Section>
      )}
      {limits.length > 0 && (
        <Section title={t.setup.limits}>
          <Panel gap="sm">
            {limits.map((limit) => (
              <ListSwitch
                key={limit.period}
                emblem={limit.category ? CATEGORY_EMBLEMS[limit.category] : { icon: 'gauge', ink: 'accent' }}
                title={limitRule(limit, t)}
                detail={limitedName(limit.category, t)}
                {...switchFor(`limit on ${limit.category}`)}
              />
            ))}
          </Panel>
        </Section>
      )}
      <Button
        look="plain"
        label={t.setup.chooseMyself}
        onPress={() => router.dismissTo(`/child/${child.id}/restrictions`)}
      />
      {command.sheet}
    </Page>
  );
}
