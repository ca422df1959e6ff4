import type { Role } from '@pataca/domain';
import { useTransition, type ReactNode } from 'react';

import type { PhonePreset } from '../app/preset-phone';

import { postToDev } from './post-to-dev';

export type Presets = Record<Role, PhonePreset>;

interface Props {
  pins: Record<Role, string>;
  onPresets: (presets: Presets) => void;
}

export function FamilyButtons({ pins, onPresets }: Props): ReactNode {
  const [busy, run] = useTransition();
  const start = (family: 'demo' | 'empty'): void =>
    run(async () => onPresets(await postToDev<Presets>(`family/${family}`)));
  return (
    <section>
      <h2>Start here</h2>
      <button className="main" disabled={busy} onClick={() => start('demo')}>
        Sign both phones in to the demo family
      </button>
      <button disabled={busy} onClick={() => start('empty')}>
        Enrol an empty family
      </button>
      <p>
        The PINs are then <code>{pins.guardian}</code> for the guardian and <code>{pins.child}</code> for the
        child.
      </p>
    </section>
  );
}
