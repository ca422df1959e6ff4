import { pairCheckInput } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { isFinalRefusal, problemOf, type ProblemCode } from '@/api/problem';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Panel } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { useDevicePermission } from '@/device/use-device-permission';
import { FirstPinScreen } from '@/features/lock/components/first-pin-screen';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { maskPairingCode } from '../code-mask';
import { checkPairingCode, pairThisPhone } from '../pairing.service';

import { CodeScanner } from './code-scanner';

/** Checks the code, then asks for the PIN, then redeems the code. */
export function PairScreen(): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const camera = useDevicePermission('camera');
  const [checkedCode, setCheckedCode] = useState<string | null>(null);
  const [problem, setProblem] = useState<ProblemCode | null>(null);
  const check = (code: string): Promise<void> =>
    dispatch(checkPairingCode(code)).then(
      () => setCheckedCode(code),
      (error: unknown) => setProblem(problemOf(error)),
    );
  const form = useCheckedForm({
    initialValues: { code: '' },
    schema: pairCheckInput,
    onSubmit: ({ code }) => check(code),
  });
  const field = form.field('code');

  const refusal =
    problem && (problem === 'code_expired' ? t.pairing.askForNewCode : t.common.problems[problem]);

  function type(typed: string): void {
    setProblem(null);
    field.onChangeText(maskPairingCode(typed));
  }

  function takeScan(code: string): void {
    type(code);
    void check(code);
  }

  function backToCode(error: unknown): false {
    if (!isFinalRefusal(problemOf(error))) throw error;
    setProblem(problemOf(error));
    setCheckedCode(null);
    return false;
  }

  if (checkedCode) {
    return (
      <FirstPinScreen
        owner="child"
        onBack={() => setCheckedCode(null)}
        onChosen={(pin) =>
          dispatch(pairThisPhone(checkedCode, pin, t.pairing.unnamedPhone)).then(() => true, backToCode)
        }
      />
    );
  }

  return (
    <Page
      title={t.pairing.pairTitle}
      exit="back"
      footer={<Button icon="check" label={t.pairing.continue} busy={form.busy} onPress={form.submit} />}
    >
      {camera.granted && <CodeScanner onCode={takeScan} />}
      {camera.refused && <Notice icon="camera" ink="waiting" text={t.pairing.cameraRefused} />}
      {!camera.granted && !camera.refused && (
        <Panel>
          <Spotlight icon="qr" title={t.pairing.scan} detail={t.pairing.aim}>
            <Button icon="camera" label={t.pairing.openCamera} onPress={() => void camera.ask()} />
          </Spotlight>
        </Panel>
      )}
      <Field
        label={t.pairing.code}
        mono
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={field.value}
        error={refusal ?? field.error}
        onChangeText={type}
        onSubmitEditing={form.submit}
      />
    </Page>
  );
}
