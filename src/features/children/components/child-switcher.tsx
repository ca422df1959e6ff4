import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import { Avatar } from './avatar';
import { ChildChips, type ChildChoice } from './child-chips';

export function ChildSwitcher({ options, chosen, onChoose }: ChildChoice): ReactNode {
  const t = useTexts();
  const [open, setOpen] = useState(false);

  function choose(childId: string): void {
    setOpen(false);
    onChoose(childId);
  }

  return (
    <>
      <Touchable
        aria-label={`${t.children.choose}: ${chosen.firstName}`}
        fill="card"
        disabled={options.length < 2}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Avatar child={chosen} size={30} />
        <AppText kind="smallStrong" numberOfLines={1}>
          {chosen.firstName}
        </AppText>
        {options.length > 1 && <Icon name="down" size={20} />}
      </Touchable>
      {open && (
        <Sheet title={t.children.choose} onDismiss={() => setOpen(false)}>
          <ChildChips options={options} chosen={chosen} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.sm,
    marginRight: gaps.md,
    paddingHorizontal: gaps.md,
    borderRadius: corners.round,
  },
});
