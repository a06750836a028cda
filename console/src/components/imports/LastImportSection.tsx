import { formatInstant } from '@dental/domain/input/dates';
import type { LastImport } from '@dental/domain/wire/imports';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';
import { ImportFaults } from './ImportFaults';
import { ImportProgressBar } from './ImportProgressBar';
import { ImportResult } from './ImportResult';

export function LastImportSection({
  last,
  children,
}: {
  last: NonNullable<LastImport>;
  children: ReactNode;
}) {
  const { kind, fileName, staffName, startedAt, isRunning, progress, report, refusal } = last;
  const title = isRunning ? WORDS.running : WORDS.last;
  return (
    <section aria-label={title} className="flex flex-col gap-12 pt-8">
      <div>
        <h2 className="text-body font-semibold">{`${title}: ${WORDS.kind[kind]}`}</h2>
        <p className="text-muted [overflow-wrap:anywhere]">
          {[fileName, staffName, formatInstant(startedAt)].join(' · ')}
        </p>
      </div>
      {isRunning && <ImportProgressBar step={progress} />}
      {report && (
        <ImportResult kind={kind} report={report}>
          {children}
        </ImportResult>
      )}
      {refusal && <ImportFaults kind={kind} refusal={refusal} />}
      {refusal && children}
      {!isRunning && !report && !refusal && <Banner tone="alert">{WORDS.interrupted}</Banner>}
    </section>
  );
}
