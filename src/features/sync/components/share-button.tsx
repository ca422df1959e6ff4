import { foldText, type ExportFormat } from '@pataca/domain';
import type { ReactNode } from 'react';

import { useTask } from '@/hooks/use-task';
import { usePhoneDispatch } from '@/store/hooks';

import { shareDownload } from '../share-download';

import { OnlineButton } from './online-button';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

interface Props {
  label: string;
  look?: 'tonal';
  path: string;
  /** Words for the file's name. Only their plain letters and digits are used. */
  name: string;
  format: ExportFormat;
}

export function ShareButton({ path, name, format, ...button }: Props): ReactNode {
  const dispatch = usePhoneDispatch();
  const { busy, problem, run } = useTask();
  const file = {
    name: `${foldText(`Pataca ${name}`).replace(/\W+/g, '-')}.${format}`,
    mimeType: MIME_TYPES[format],
  };
  return (
    <OnlineButton
      {...button}
      icon="share"
      busy={busy}
      problem={problem}
      onPress={() => run(() => dispatch(shareDownload(path, file)))}
    />
  );
}
