import { formatInstant } from '@dental/domain/input/dates';
import { formatReais } from '@dental/domain/input/money';
import { REQUEST_STATUS_NAMES } from '@dental/domain/text/requests';
import type { RequestBrief, Review } from '@dental/domain/wire/staffRequests';
import clsx from 'clsx';
import { Children, type ReactNode } from 'react';
import { Link } from 'react-router';
import { fileName } from '@/components/files/FileViewer';
import { SURFACE } from '@/components/ui/Card';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS as WORDS } from '@/locales/review';
import { requestPath } from '@/utils/paths';
import { OtherRequest } from './OtherRequest';

const Entry = ({ label, children }: { label: string; children: ReactNode }) =>
  Children.toArray(children).some(Boolean) && (
    <div className="gap-x-12 py-8 sm:flex">
      <dt className="shrink-0 text-muted sm:w-[7rem]">{label}</dt>
      <dd className="flex min-w-0 flex-col gap-4 whitespace-pre-line">{children}</dd>
    </div>
  );

const Decided = ({ request }: { request: RequestBrief }) => (
  <>
    <OtherRequest request={request} />
    {request.reason && <p className="text-caption text-muted">{request.reason}</p>}
  </>
);

/** What was decided, said and sent before, where it bears on this amount. With nothing to tell it takes no room. */
export function Background({ review }: { review: Review }) {
  const { request, prior, contested, newAttachmentUrls } = review;
  const statement = request.history.findLast((event) => event.statement)?.statement;
  return (
    <section aria-label={WORDS.background} className={clsx(SURFACE, 'px-16 py-4 has-[dl:empty]:hidden')}>
      <dl className="divide-y">
        <Entry label={WORDS.contested}>{contested && <Decided request={contested} />}</Entry>
        <Entry label={WORDS.statement}>{statement && <q>{statement}</q>}</Entry>
        <Entry label={WORDS.newFiles}>
          {newAttachmentUrls.map((url) => fileName(url, request.attachmentUrls.indexOf(url))).join(', ')}
        </Entry>
        <Entry label={WORDS.prior}>{prior && <Decided request={prior} />}</Entry>
        <Entry label={WORDS.sameReceipt}>
          {review.sameReceipt.map((other) => (
            <OtherRequest key={other.id} request={other} isNamed />
          ))}
        </Entry>
        <Entry label={WORDS.sameTeeth}>
          {review.sameTeeth.map((other) => (
            <OtherRequest key={other.id} request={other} />
          ))}
        </Entry>
        <Entry label={WORDS.reanalyses}>
          {request.reanalyses.map(({ id, protocol, status, approvedBRL }) => (
            <Link key={id} to={requestPath(id)} className="tabular-nums underline underline-offset-2">
              {[REQUEST_STATUS_NAMES[LANGUAGE][status], approvedBRL && formatReais(approvedBRL), protocol]
                .filter(Boolean)
                .join(' · ')}
            </Link>
          ))}
        </Entry>
        {review.staffNotes.map(({ kind, text, staffName, at }, index) => (
          <Entry key={index} label={WORDS.staffNotes[kind]}>
            <p>{text}</p>
            <p className="text-caption text-muted">
              {staffName} · {formatInstant(at)}
            </p>
          </Entry>
        ))}
      </dl>
    </section>
  );
}
