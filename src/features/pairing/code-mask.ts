import { tidyCode } from '@pataca/domain';
import { formatWithMask } from 'react-native-mask-input';

const CODE_MASK = Array.from('XXXX-XXXX', (place) => (place === 'X' ? /[A-Z\d]/ : place));

export function maskPairingCode(typed: string): string {
  return formatWithMask({ text: tidyCode(typed), mask: CODE_MASK }).masked;
}
