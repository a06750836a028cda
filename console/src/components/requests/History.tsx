import { formatInstant } from '@dental/domain/input/dates';
import { toldHistory } from '@dental/domain/text/history';
import type { ReimbursementRequest } from '@dental/domain/wire/requests';
import { LANGUAGE } from '@/locales/language';
import { REVIEW_WORDS } from '@/locales/review';

export const DocumentList = ({ documents }: { documents: string[] }) => (
  <ul className="list-disc pl-[1.2em]">
    {documents.map((document) => (
      <li key={document}>{document}</li>
    ))}
  </ul>
);

/** Who did what and when, newest first. */
export const History = ({ request }: { request: ReimbursementRequest }) => (
  <ol>
    {toldHistory(request, LANGUAGE)
      .toReversed()
      .map(({ title, change, at, actor, actorName, note, statement, pendingDocuments }, index) => (
        <li key={index} className="group relative pb-12 pl-16 last:pb-0">
          <span className="absolute -bottom-4 left-[3px] top-[0.8lh] border-l-2 group-last:hidden" />
          <span className="absolute left-0 top-[calc(0.5lh-4px)] size-8 rounded-pill bg-field-line group-first:bg-brand" />
          <p className="flex flex-wrap items-baseline justify-between gap-x-8 font-semibold">
            {title}
            <time dateTime={at} className="text-caption font-normal tabular-nums text-muted">
              {formatInstant(at)}
            </time>
          </p>
          <p className="text-muted">
            {actorName} · {REVIEW_WORDS.actor[actor]}
          </p>
          {change && <p>{change}</p>}
          {note && <p className="whitespace-pre-line">{note}</p>}
          {statement && <q className="whitespace-pre-line">{statement}</q>}
          {pendingDocuments?.length ? <DocumentList documents={pendingDocuments} /> : null}
        </li>
      ))}
  </ol>
);
