import { useRef, useState, type ReactNode } from 'react';

import { Page } from '@/components/page';
import { Segments } from '@/components/segments';
import { Spotlight } from '@/components/spotlight';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectAnsweredRequests, selectPendingRequests } from '../request.selectors';

import { RequestCard } from './request-card';
import { RequestList } from './request-list';

/** `shortcut` stands over the pending requests. */
export function GuardianRequestsScreen({ shortcut }: { shortcut: ReactNode }): ReactNode {
  const words = useTexts().requests;
  const [view, setView] = useState<keyof typeof words.views>('pending');
  const requests = usePhoneState(view === 'pending' ? selectPendingRequests : selectAnsweredRequests);
  const offsetRef = useRef(0);

  function show(chosen: typeof view): void {
    if (chosen !== view) offsetRef.current = 0;
    setView(chosen);
  }

  return (
    <Page
      title={words.title}
      head={
        <>
          <Segments labels={words.views} chosen={view} onChoose={show} />
          {view === 'pending' && shortcut}
        </>
      }
      holdsList
    >
      <RequestList
        key={view}
        offsetRef={offsetRef}
        items={requests}
        withHistory={view === 'answered'}
        empty={<Spotlight icon="hand" title={words.none[view]} detail={words.noneDetail} />}
      >
        {(request) => <RequestCard request={request} />}
      </RequestList>
    </Page>
  );
}
