import axios from 'axios';
import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { PanelSection } from '@dev/panel/PanelSection';

const POLL_INTERVAL_MS = 1500;

/** The reply of dev/server/mail_sink.py. */
interface Mail {
  to: string;
  subject: string;
  code: string | null;
  receivedAt: string;
}

const PLACEHOLDERS = {
  empty: { title: 'No mail yet', subtitle: 'Sign in under Settings with any address' },
  unreachable: {
    title: 'The dev server is not running',
    subtitle: 'See the output of npm run dev',
  },
};

/** Shows the sign-in code that the dev server mailed last. `mailSinkUrl` has no trailing slash. */
export function LastMailSection({ mailSinkUrl }: { mailSinkUrl: string }): ReactElement {
  const mail = useLastMail(mailSinkUrl);
  return (
    <PanelSection title="Last mail">
      <ListCard>
        {typeof mail === 'string' ? (
          <ListRow {...PLACEHOLDERS[mail]} />
        ) : (
          <ListRow
            title={mail.subject}
            subtitle={`${mail.to} · ${new Date(mail.receivedAt).toLocaleTimeString()}`}
            trailing={
              <AppText selectable variant="figure">
                {mail.code}
              </AppText>
            }
          />
        )}
      </ListCard>
    </PanelSection>
  );
}

function useLastMail(mailSinkUrl: string): Mail | keyof typeof PLACEHOLDERS {
  const [mail, setMail] = useState<Mail | keyof typeof PLACEHOLDERS>('empty');
  useEffect(() => {
    const interval = setInterval(() => {
      axios
        .get<Mail | null>(`${mailSinkUrl}/last-mail`, { timeout: POLL_INTERVAL_MS })
        .then(response => setMail(response.data ?? 'empty'))
        .catch(() => setMail('unreachable'));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [mailSinkUrl]);
  return mail;
}
