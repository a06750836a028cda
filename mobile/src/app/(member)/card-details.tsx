import { formatDate } from '@dental/domain/input/dates';
import { formatCardNumber, formatCns } from '@dental/domain/input/display';
import { coverageEndOf } from '@dental/domain/rules/benefits';
import { displayName } from '@dental/domain/rules/card';
import { MEMBER_WORDS } from '@dental/domain/text/members';
import { Page } from '@/components/app/Page';
import { CardPhones } from '@/components/card/CardPhones';
import { CheckedAt } from '@/components/card/CheckedAt';
import { FaultBanner } from '@/components/card/FaultStrip';
import { WaitingPeriods } from '@/components/card/WaitingPeriods';
import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { useBeneficiary, useInsurer, useMembership } from '@/hooks/members';
import { CARD_WORDS as words } from '@/locales/card';
import { inDeviceLanguage } from '@/locales/language';

const { fields, sections } = words;

export default function CardDetailsRoute() {
  const person = useBeneficiary();
  const { plan, contract } = useMembership();
  const insurer = useInsurer().data;
  return (
    <Page eyebrow={displayName(person)} title={words.detailsTitle}>
      <FaultBanner person={person} />
      <Card title={sections.member}>
        <ValueRow label={fields.socialName} value={person.socialName} />
        <ValueRow label={fields.name} value={person.name} />
        <ValueRow label={fields.number} value={formatCardNumber(person.cardNumber)} />
        <ValueRow label={fields.birthDate} value={formatDate(person.birthDate)} />
        <ValueRow label={fields.cns} value={person.cns && formatCns(person.cns)} />
        <ValueRow label={fields.holder} value={person.holderName} />
        <ValueRow
          label={fields.coverageStart}
          value={person.coverageStart && formatDate(person.coverageStart)}
        />
        <ValueRow label={fields.validUntil} value={formatDate(coverageEndOf(person))} />
      </Card>
      <WaitingPeriods memberId={person.id} />
      <Card title={sections.plan}>
        <ValueRow label={fields.plan} value={plan.name} />
        <ValueRow label={fields.productRegistration} value={plan.ansProductNumber} />
        <ValueRow label={fields.segmentation} value={words.dental} />
        <ValueRow label={fields.coverageArea} value={plan.coverageArea} />
        <ValueRow label={fields.segment} value={inDeviceLanguage(MEMBER_WORDS).segment[contract.segment]} />
        <ValueRow label={fields.contractNumber} value={contract.number} />
        <ValueRow label={fields.company} value={contract.companyName} />
        <ValueRow label={fields.insurer} value={insurer?.name} />
        <ValueRow label={fields.insurerRegistration} value={insurer?.ansRegistration} />
      </Card>
      <CardPhones />
      <CheckedAt />
    </Page>
  );
}
