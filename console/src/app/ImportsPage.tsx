import { IMPORT_KINDS, type ImportKind } from '@dental/domain/wire/imports';
import { ListChecks, Upload } from 'lucide-react';
import { Page } from '@/components/app/Page';
import { ClearButton } from '@/components/imports/ClearButton';
import { ImportColumns } from '@/components/imports/ImportColumns';
import { ImportFaults } from '@/components/imports/ImportFaults';
import { ImportProgressBar } from '@/components/imports/ImportProgressBar';
import { ImportResult } from '@/components/imports/ImportResult';
import { LastImportSection } from '@/components/imports/LastImportSection';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, Select } from '@/components/ui/Field';
import { useImportForm } from '@/hooks/imports';
import { COMMON_WORDS } from '@/locales/common';
import { IMPORT_PAGE_WORDS as WORDS } from '@/locales/imports';
import { SECTION_NAMES } from '@/locales/sections';

export function ImportsPage() {
  const { kind, chooseKind, chooseFile, fileError, start, step, run, last, isRecorded } = useImportForm();
  const isDryRun = run.variables?.dryRun ?? false;
  const answer = isRecorded ? undefined : run.data;
  return (
    <Page eyebrow={COMMON_WORDS.administration} title={SECTION_NAMES.imports} subtitle={WORDS.subtitle}>
      <Card>
        <fieldset disabled={run.isPending} className="grid min-w-0 gap-16 md:grid-cols-[1fr_2fr]">
          <Select
            label={WORDS.kindLabel}
            hint={WORDS.kindHint}
            value={kind}
            onChange={({ target }) => chooseKind(target.value as ImportKind)}
          >
            {IMPORT_KINDS.map((option) => (
              <option key={option} value={option}>
                {WORDS.kind[option]}
              </option>
            ))}
          </Select>
          <Field
            label={WORDS.file}
            hint={WORDS.fileHint}
            error={fileError}
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            className="[&_::file-selector-button]:mr-12 [&_::file-selector-button]:border-0 [&_::file-selector-button]:bg-transparent [&_::file-selector-button]:p-0 [&_::file-selector-button]:font-semibold [&_::file-selector-button]:text-brand"
            onChange={({ target }) => chooseFile(target.files?.[0])}
            // Choosing the same file again, once it is mended, must count as a choice.
            onClick={({ currentTarget }) => {
              currentTarget.value = '';
              chooseFile(undefined);
            }}
          />
        </fieldset>
        <div className="flex flex-wrap gap-8 max-sm:*:grow">
          <Button
            label={WORDS.check}
            icon={ListChecks}
            variant="outline"
            isBusy={run.isPending && isDryRun}
            onClick={() => start({ dryRun: true })}
          />
          <Button
            label={WORDS.import}
            icon={Upload}
            isBusy={run.isPending && !isDryRun}
            onClick={() => start({ neverClear: true })}
          />
        </div>
        {step && <ImportProgressBar step={step} />}
      </Card>
      {!isRecorded && <FailureBanner error={run.error} />}
      {answer && 'refusal' in answer && <ImportFaults kind={kind} refusal={answer.refusal} />}
      {answer && 'report' in answer && (
        <ImportResult kind={kind} report={answer.report} isDryRun={isDryRun}>
          <ClearButton kind={kind} outcome={answer} onConfirm={start} />
        </ImportResult>
      )}
      {last && !run.isPending && (run.isIdle || isRecorded || last.isRunning) && (
        <LastImportSection last={last}>
          {isRecorded && <ClearButton kind={kind} outcome={last} onConfirm={start} />}
        </LastImportSection>
      )}
      <ImportColumns kind={kind} />
    </Page>
  );
}
