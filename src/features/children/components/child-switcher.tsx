import type { Child } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { ClearOfToasts } from '@/components/clear-of-toasts';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

import { Avatar } from './avatar';
import type { ChildChoice } from './child-chips';

const isClosed = ({ status }: Child): boolean => status === 'closed';

function NamedAvatar({ child, size }: { child: Child; size: number }): ReactNode {
  const t = useTexts();
  return (
    <>
      <Avatar child={child} size={size} />
      <Column style={styles.words}>
        <AppText kind="smallStrong" numberOfLines={1}>
          {child.firstName}
        </AppText>
        {isClosed(child) && (
          <AppText kind="detail" ink="quiet" numberOfLines={1}>
            {t.children.closedMark}
          </AppText>
        )}
      </Column>
    </>
  );
}

export function ChildSwitcher({ options, chosen, onChoose }: ChildChoice): ReactNode {
  const t = useTexts();
  const [open, setOpen] = useState(false);
  const labelOf = (child: Child): string =>
    isClosed(child) ? `${child.firstName}, ${t.children.closed}` : child.firstName;

  function choose(childId: string): void {
    setOpen(false);
    onChoose(childId);
  }

  return (
    <ClearOfToasts>
      <Touchable
        aria-label={`${t.children.choose}: ${labelOf(chosen)}`}
        fill="card"
        disabled={options.length < 2}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <NamedAvatar child={chosen} size={30} />
        {options.length > 1 && <Icon name="down" size={20} />}
      </Touchable>
      {open && (
        <Sheet title={t.children.choose} onDismiss={() => setOpen(false)}>
          <Column role="radiogroup" aria-label={t.children.choose} gap="sm">
            {[...options.filter((child) => !isClosed(child)), ...options.filter(isClosed)].map((child) => (
              <Choice
                key={child.id}
                label={labelOf(child)}
                chosen={child.id === chosen.id}
                onPress={() => choose(child.id)}
                style={styles.option}
              >
                <NamedAvatar child={child} size={36} />
              </Choice>
            ))}
          </Column>
        </Sheet>
      )}
    </ClearOfToasts>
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
  words: { flexShrink: 1 },
  option: { justifyContent: 'flex-start', gap: gaps.md, paddingVertical: gaps.sm, borderRadius: corners.row },
});
