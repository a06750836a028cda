import { Link } from 'react-router';
import { Page } from '@/components/app/Page';
import { buttonLook } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/States';
import { COMMON_WORDS } from '@/locales/common';

export const NotFoundPage = () => (
  <Page eyebrow="404" title={COMMON_WORDS.notFound}>
    <Link to="/" className={`${buttonLook({ variant: 'soft' })} self-start`}>
      {COMMON_WORDS.toQueue}
    </Link>
  </Page>
);

export const CrashPage = () => (
  <ErrorState message={COMMON_WORDS.unexpected} onRetry={() => location.reload()} />
);
