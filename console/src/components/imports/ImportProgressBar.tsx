import type { ImportStep } from '@/api/imports';
import { formatCount, IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';

export function ImportProgressBar({ step }: { step: ImportStep | undefined }) {
  const { stage, done = 0, total } = step ?? {};
  const label = stage ? { ...WORDS.stage, sending: WORDS.sending }[stage] : WORDS.importing;
  const share = total ? done / total : undefined;
  return (
    <div className="flex flex-col gap-4">
      <div className="flex justify-between gap-12 text-muted">
        <p role="status">{label}</p>
        {stage && stage !== 'sending' && (
          <p className="tabular-nums">{[done, total ?? []].flat().map(formatCount).join(' / ')}</p>
        )}
      </div>
      <div
        role="progressbar"
        aria-label={label}
        aria-valuenow={share && Math.round(share * 100)}
        className="h-8 overflow-hidden rounded-pill bg-brand-tint"
      >
        <div
          className={
            share === undefined ? 'h-full bg-brand-tint motion-safe:animate-pulse' : 'h-full bg-brand'
          }
          style={{ width: `${(share ?? 1) * 100}%` }}
        />
      </div>
    </div>
  );
}
