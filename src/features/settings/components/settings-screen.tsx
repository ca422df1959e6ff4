import { LANGUAGES } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { Panel } from '@/components/layout';
import { ListAction, ListItem } from '@/components/list-item';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { Portrait } from '@/features/children/components/portrait';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardian, selectOwnAccount } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { languageChanged } from '@/store/language.slice';
import { selectIsGuardian } from '@/store/session.slice';

import { GuardianLinks } from './guardian-links';
import { LockSettings } from './lock-settings';
import { PeopleSettings } from './people-settings';
import { SignOutOptions } from './sign-out-options';

/** A tab for the guardian, and a pushed screen for the child. */
export function SettingsScreen(): ReactNode {
  const { settings: words, spoken } = useTexts();
  const dispatch = usePhoneDispatch();
  const isGuardian = usePhoneState(selectIsGuardian);
  const guardian = usePhoneState(selectGuardian);
  const child = usePhoneState(selectOwnAccount);
  const current = usePhoneState(({ language }) => language.chosen);

  return (
    <Page title={words.title} says={spoken.settings} exit={isGuardian ? undefined : 'back'}>
      {guardian && (
        <Panel fill="hero">
          <ListItem
            emblem={{ icon: 'guardian', ink: 'accent' }}
            title={guardian.fullName}
            detail={guardian.email}
          />
        </Panel>
      )}
      {isGuardian && <GuardianLinks />}
      {!isGuardian && child && <Portrait child={child} />}
      <Section title={words.language}>
        <Panel role="radiogroup" aria-label={words.language} gap="xs">
          {[null, ...LANGUAGES].map((chosen) => (
            <ListAction
              key={chosen}
              role="radio"
              aria-checked={chosen === current}
              emblem={{ icon: chosen ? 'language' : 'device', ink: 'blue' }}
              title={words.languages[chosen ?? 'phone']}
              trailing={chosen === current && <Icon name="check" ink="accent" />}
              onPress={() => dispatch(languageChanged({ chosen }))}
            />
          ))}
        </Panel>
      </Section>
      <PeopleSettings />
      <Section title={words.security}>
        <LockSettings withPassword={isGuardian} />
        {isGuardian && <SignOutOptions />}
      </Section>
    </Page>
  );
}
