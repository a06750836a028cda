import { formatMoney, formatReais } from '@dental/domain/input/money';
import type { EstimatedLine } from '@dental/domain/rules/estimate';
import { ESTIMATE_WORDS } from '@dental/domain/text/requests';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useEstimate } from '@/hooks/requests/form/useEstimate';
import { usePromisedBRL } from '@/hooks/requests/queries';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { PROCEDURE_WORDS } from '@/locales/requests/procedures';
import type { DraftFile } from '@/stores/drafts/format';
import { namesOf } from '@/utils/procedureNames';

const words = ESTIMATE_WORDS[LANGUAGE];

const amountText = (centavos: number | null = null) =>
  centavos === null ? words.toBeAssessed : formatMoney(centavos);

function LineRow({ line, isCauseShown }: { line: EstimatedLine; isCauseShown: boolean }) {
  const notes = [
    line.tooth && PROCEDURE_WORDS.teeth([line.tooth]),
    isCauseShown && words.limitedBy[line.cause],
  ].filter(Boolean);
  return (
    <View accessible role="listitem">
      <View className="flex-row gap-12">
        <Text variant="note" className="flex-1">
          {namesOf(line).title}
        </Text>
        <Text variant="label">{amountText(line.centavos)}</Text>
      </View>
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </View>
  );
}

/** The total alone, which follows the form as it is filled in. */
export function EstimateTotal({ files }: { files: DraftFile[] }) {
  const estimate = useEstimate(files);
  if (!estimate) return null;
  return (
    <LiveRegion accessible className="flex-row flex-wrap items-center justify-between gap-x-8">
      <Text variant="note" tone="muted">
        {FILING_WORDS.estimate}
      </Text>
      <Text variant="strong" tone="brand">
        {amountText(estimate.figure?.centavos)}
      </Text>
    </LiveRegion>
  );
}

/** What should come back, line by line. A cause that all lines share is said once. */
export function EstimateCard({ files }: { files: DraftFile[] }) {
  const estimate = useEstimate(files);
  const promisedBRL = usePromisedBRL(estimate?.priorRequestId);
  if (estimate === undefined) return null;
  if (!estimate) return <Banner tone="neutral" message={FILING_WORDS.noEstimate} />;

  const { figure, lines, capLeftCentavos, warnings } = estimate;
  const [sharedCause, otherCause] = new Set(lines.map((line) => line.cause));
  const notes = [capLeftCentavos !== null && words.capLeft(capLeftCentavos), FILING_WORDS.estimateCaveat];
  const alerts = [
    ...warnings.map(words.warning),
    ...(figure?.centavos === 0 ? [FILING_WORDS.nothingBack] : []),
  ];
  return (
    <View className="gap-8">
      <LiveRegion className="gap-12 rounded-card bg-brand-tint p-16">
        <View accessible className="gap-2">
          <Text variant="label" tone="brand">
            {FILING_WORDS.estimate}
          </Text>
          <Text variant="headline">{amountText(figure?.centavos)}</Text>
          {sharedCause && !otherCause && <Text variant="note">{words.limitedBy[sharedCause]}</Text>}
        </View>
        {lines.length > 1 && (
          <View role="list" className="gap-12 rounded-control bg-card p-12">
            {lines.map((line, index) => (
              <LineRow key={index} line={line} isCauseShown={Boolean(otherCause)} />
            ))}
          </View>
        )}
        <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
      </LiveRegion>
      {promisedBRL !== null && <Banner message={FILING_WORDS.matchedPrior(formatReais(promisedBRL))} />}
      {alerts.length > 0 && <Banner tone="warning" message={alerts.join('\n')} />}
    </View>
  );
}
