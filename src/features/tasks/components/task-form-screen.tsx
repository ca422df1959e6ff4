import { PICTURES, taskInput, TEXT_LIMITS, type Child, type Task, type TaskRepeat } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { useAmountText } from '@/components/amount-input';
import { AmountPanel } from '@/components/amount-panel';
import { AppText } from '@/components/app-text';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { PictureTile, TileGrid } from '@/components/picture-tile';
import { Section } from '@/components/section';
import { Segments } from '@/components/segments';
import { usePhone } from '@/device/use-phone';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectPendingClaims, totalOf } from '../payments';
import { SUGGESTIONS } from '../suggestions';
import { addTask, deleteTask, editTask } from '../task-commands';

const USUAL_CENTS = [100, 200, 500, 1000];

/** Edits the route's `taskId`. Without one it adds a task, starting from the route's `suggestion` if there is one. */
export function TaskFormScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.tasks.form;
  const { taskId, suggestion } = useLocalSearchParams<{ taskId?: string; suggestion?: string }>();
  const listed = child.tasks.find(({ id }) => id === taskId);
  const [opened] = useState(listed);
  const suggested = SUGGESTIONS.find(({ picture }) => picture === suggestion);
  const start = opened ?? (suggested && { ...suggested, title: t.tasks.suggestions[suggested.picture] });
  const [newId] = useState(usePhone().crypto.newId);
  const [repeat, setRepeat] = useState<TaskRepeat>(start?.repeat ?? 'once');
  const waitingCents = totalOf(usePhoneState(selectPendingClaims).filter((claim) => claim.taskId === taskId));
  const [saving, deleting] = [useCommand(), useCommand()];
  const leave = useLeave();

  const form = useCheckedForm({
    initialValues: {
      title: start?.title ?? '',
      rewardCents: useAmountText()(start?.rewardCents ?? 0),
      picture: String(start?.picture ?? ''),
    },
    schema: z.object({
      title: taskInput.shape.title,
      rewardCents: useAmountRule(),
      picture: z.enum(PICTURES).nullable().catch(null),
    }),
    command: saving,
    onSubmit(terms) {
      const command = opened
        ? editTask(opened, terms)
        : addTask({ id: newId, childId: child.id, repeat, ...terms });
      const detail = `${t.format.money(terms.rewardCents)} · ${t.tasks.repeats[repeat]}`;
      return saving.send(command, { confirm: { detail }, onDone: leave });
    },
  });
  const [reward, picture] = [form.field('rewardCents'), form.field('picture')];

  function remove(task: Task): void {
    const detail = waitingCents > 0 ? words.cancelsClaims(t.format.money(waitingCents)) : undefined;
    void deleting.send(deleteTask(task), { confirm: { detail }, onDone: leave });
  }

  if (taskId && !(listed && opened) && !deleting.busy) {
    return (
      <Page title={words.edit} exit="back">
        <Notice text={words.gone} />
      </Page>
    );
  }
  return (
    <Page
      title={opened ? words.edit : words.add(child.firstName)}
      exit="back"
      footer={
        <OnlineButton
          icon="biometrics"
          label={opened ? t.common.save : words.create}
          disabled={deleting.busy}
          {...form.button}
        />
      }
    >
      <Field label={words.title} limit={TEXT_LIMITS.taskTitle} {...form.field('title')} />
      <AmountPanel label={words.reward} quickCents={USUAL_CENTS} {...reward} />
      {waitingCents > 0 && t.format.centsOf(reward.value) !== opened?.rewardCents && (
        <Notice text={words.keepsReward} />
      )}
      {!opened && <Segments labels={t.tasks.repeats} chosen={repeat} onChoose={setRepeat} />}
      <AppText kind="small" ink="quiet">
        {words.explains[repeat]}
      </AppText>
      <Section title={words.picture}>
        <TileGrid role="radiogroup" aria-label={words.picture} narrowest={80}>
          {SUGGESTIONS.map(({ picture: name }) => (
            <PictureTile
              key={name}
              name={name}
              chosen={name === picture.value}
              onPress={() => picture.onChangeText(name === picture.value ? '' : name)}
            />
          ))}
        </TileGrid>
      </Section>
      {opened && (
        <OnlineButton
          look="danger"
          icon="trash"
          label={words.remove}
          disabled={form.busy}
          {...deleting.button}
          onPress={() => remove(opened)}
        />
      )}
      <DiscardGuard when={form.unsaved && !deleting.busy} />
      {saving.sheet}
      {deleting.sheet}
    </Page>
  );
}
