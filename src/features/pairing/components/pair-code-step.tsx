import { pairCheckInput } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Panel } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { useDevicePermission } from '@/device/use-device-permission';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { maskPairingCode } from '../code-mask';
import { checkPairingCode, type CodeFault } from '../pairing.service';

import { CodeScanner } from './code-scanner';

interface Props {
  /** What became of the last code, if that is why the child is back here. */
  earlierFault?: CodeFault;
  onChecked: (code: string) => void;
}

export function PairCodeStep({ earlierFault, onChecked }: Props): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const camera = useDevicePermission('camera');
  const checking = useTask();
  const [fault, setFault] = useState(earlierFault ?? null);
  const check = (code: string): void =>
    checking.run(async () => {
      const found = await dispatch(checkPairingCode(code));
      setFault(found);
      if (!found) onChecked(code);
    });
  const form = useCheckedForm({
    initialValues: { code: '' },
    schema: pairCheckInput,
    onSubmit: async ({ code }) => check(code),
  });
  const field = form.field('code');
  const refusal = checking.problem ? t.common.problems[checking.problem] : fault && t.pairing.faults[fault];

  function type(typed: string): void {
    setFault(null);
    checking.clearProblem();
    field.onChangeText(maskPairingCode(typed));
  }

  function takeScan(code: string): void {
    type(code);
    check(code);
  }

  return (
    <Page
      title={t.pairing.pairTitle}
      exit="back"
      says={camera.refused ? t.pairing.askToType : [!camera.granted && t.pairing.tapCamera, t.pairing.aim]}
      footer={<Button icon="check" label={t.pairing.continue} busy={checking.busy} onPress={form.submit} />}
    >
      {camera.granted && <CodeScanner onCode={takeScan} />}
      {camera.refused && <Notice icon="camera" ink="waiting" text={t.pairing.cameraRefused} />}
      {!camera.granted && !camera.refused && (
        <Panel>
          <Spotlight icon="device" title={t.pairing.scan} detail={t.pairing.aim}>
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
