import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { formatTime } from '../../src/services/i18n/formatDates';
import { listEmails } from '../devInbox';

const REFETCH_INTERVAL_MS = 2000;
const SHOWN_EMAIL_COUNT = 3;

export function EmailsSection({ apiUrl }: { apiUrl: string }): ReactElement {
  const [queryClient] = useState(() => new QueryClient());
  const { data: emails = [], isError } = useQuery(
    {
      queryKey: ['emails'],
      queryFn: ({ signal }) => listEmails(apiUrl, signal),
      refetchInterval: REFETCH_INTERVAL_MS,
      retry: false,
    },
    queryClient,
  );

  return (
    <Section title="Sign-in codes and other emails">
      <ListGroup>
        {emails.slice(0, SHOWN_EMAIL_COUNT).map(({ to, subject, signInCode, receivedAt }) => (
          <ListRow
            key={`${to} ${receivedAt}`}
            title={signInCode ?? subject}
            description={`${to} · ${formatTime(receivedAt)}`}
          />
        ))}
        {emails.length === 0 && <ListRow title={isError ? `No API at ${apiUrl}` : 'None sent yet'} />}
      </ListGroup>
    </Section>
  );
}
