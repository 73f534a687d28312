import axios from 'axios';
import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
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
  empty: 'No mail yet. Sign in under Settings with any address, such as technician@example.com.',
  unreachable: 'The dev server is not running. The output of “npm run dev” says why.',
};

/** Shows the sign-in code that the dev server mailed last. `mailSinkUrl` has no trailing slash. */
export function LastMailSection({ mailSinkUrl }: { mailSinkUrl: string }): ReactElement {
  const mail = useLastMail(mailSinkUrl);
  return (
    <PanelSection title="Last mail">
      <Card>
        {typeof mail === 'string' ? (
          <AppText color="secondaryText">{PLACEHOLDERS[mail]}</AppText>
        ) : (
          <>
            <AppText variant="rowTitle">{mail.subject}</AppText>
            <AppText selectable variant="figureLarge">
              {mail.code}
            </AppText>
            <AppText variant="detail" color="secondaryText">
              To {mail.to} at {new Date(mail.receivedAt).toLocaleTimeString()}
            </AppText>
          </>
        )}
      </Card>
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
