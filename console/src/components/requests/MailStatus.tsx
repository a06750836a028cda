import type { Review } from '@dental/domain/wire/staffRequests';
import { Banner } from '@/components/ui/Banner';
import { DECISION_WORDS as WORDS } from '@/locales/decision';

/** Whether the request's latest event reached its filer by mail. */
export function MailStatus({ review: { mail, request } }: { review: Review }) {
  if (mail?.version !== request.version) return null;
  const words = WORDS.mail[mail.state];
  return mail.state === 'sent' || mail.state === 'waiting' ? (
    <p className="text-muted">{words}</p>
  ) : (
    <Banner tone="warning">{words}</Banner>
  );
}
