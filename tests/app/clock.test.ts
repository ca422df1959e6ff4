import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';

import { useNow } from '@/hooks/use-now';

test('a screen drawn after the phone slept for days knows the date before any timer fires', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  const { result, rerender } = renderHook(() => useNow());
  jest.setSystemTime(new Date('2027-01-11T12:00:00Z'));
  rerender({});
  expect(result.current).toEqual(new Date('2027-01-11T12:00:00Z'));
});
