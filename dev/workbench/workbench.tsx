import { ROLES, type ErrorReply, type PairingCode, type Role } from '@pataca/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import type { PushMessage, PushTopic } from '@/device/push.adapter';

import { DEMO_GUARDIAN, DEMO_SECOND_GUARDIAN } from '../seed/demo-family';

import { Calendar } from './calendar';
import { CardTerminal } from './card-terminal';
import { FamilyButtons, type Presets } from './family-buttons';
import { postToDev } from './post-to-dev';
import type { WorkbenchChild, WorkbenchState } from './workbench-state';

function PairingCodeButton({ child }: { child: WorkbenchChild }): ReactNode {
  const [code, setCode] = useState('');
  return (
    <>
      <button
        onClick={() =>
          void postToDev<PairingCode>(`pairing-code/${child.id}`).then((made) => setCode(made.code))
        }
      >
        New pairing code
      </button>
      <code>{code}</code>
    </>
  );
}

function PushButtons({ phone, topic }: { phone: Role; topic: PushTopic }): ReactNode {
  const send = (push: PushMessage): void =>
    document
      .querySelector<HTMLIFrameElement>(`iframe[name=${phone}]`)
      ?.contentWindow?.postMessage({ push }, '*');
  return (
    <div>
      <button onClick={() => send({ topic, tapped: false })}>
        Push {topic.about} to {phone}
      </button>
      <button aria-label={`Tap it as ${phone}`} onClick={() => send({ topic, tapped: true })}>
        Tap it
      </button>
    </div>
  );
}

function Tools({ children, mails, now, bankAccountId }: WorkbenchState): ReactNode {
  const [childId, setChildId] = useState<string>();
  const child = children.find(({ id }) => id === childId) ?? children[0];
  const [bankRefusal, setBankRefusal] = useState<string>();
  const move = (amountCents: number): void =>
    void postToDev<Partial<ErrorReply>>('deposit', {
      bankAccountId,
      amountCents,
    }).then(({ error }) => setBankRefusal(error?.message));

  return (
    <>
      <section>
        <h2>Test logins</h2>
        <p>
          The holder is <code>{DEMO_GUARDIAN.email}</code> and the second guardian{' '}
          <code>{DEMO_SECOND_GUARDIAN.email}</code>, both with the password{' '}
          <code>{DEMO_GUARDIAN.password}</code> or a code from the inbox. Choose any PIN.
        </p>
        <select aria-label="Child" value={child?.id} onChange={({ target }) => setChildId(target.value)}>
          {children.map(({ id, firstName }) => (
            <option key={id} value={id}>
              {firstName}
            </option>
          ))}
        </select>
        {child && <PairingCodeButton key={child.id} child={child} />}
      </section>
      {child && <CardTerminal child={child} />}
      <Calendar now={now} />
      <section>
        <h2>Bank</h2>
        <button onClick={() => move(100_000)}>Deposit R$1,000</button>
        <button onClick={() => move(-100_000)}>Debit R$1,000</button>
        <output>{bankRefusal}</output>
      </section>
      <section>
        <h2>Push</h2>
        <PushButtons phone="guardian" topic={{ about: 'request' }} />
        {child?.newestEntryId && (
          <PushButtons phone="child" topic={{ about: 'entry', entryId: child.newestEntryId }} />
        )}
      </section>
      <section>
        <h2>Inbox</h2>
        {mails.length === 0 && 'No mail yet.'}
        {mails.map(({ to, subject, text }, index) => (
          <article key={index}>
            <b>{subject}</b> to {to}
            <p>{text}</p>
          </article>
        ))}
      </section>
    </>
  );
}

function Workbench(): ReactNode {
  const [state, setState] = useState<WorkbenchState>();
  const [presets, setPresets] = useState<Presets>();
  useEffect(() => {
    const refresh = (): void =>
      void fetch('/dev/state').then(async (response) => setState((await response.json()) as WorkbenchState));
    refresh();
    const timer = setInterval(refresh, 1000);
    return () => clearInterval(timer);
  }, []);
  if (!state) return null;

  return (
    <>
      {ROLES.map((role) => (
        <section key={role}>
          <h2>The {role}’s phone</h2>
          <iframe
            key={JSON.stringify(presets)}
            name={role}
            title={`The ${role}’s phone`}
            src={`//${location.hostname}:${state.appPort}${presets ? `#preset=${encodeURIComponent(JSON.stringify(presets[role]))}` : ''}`}
            allow="camera; microphone; autoplay"
          />
        </section>
      ))}
      <aside>
        <FamilyButtons pins={state.pins} onPresets={setPresets} />
        <Tools {...state} />
      </aside>
    </>
  );
}

createRoot(document.querySelector('main') ?? document.body).render(<Workbench />);
