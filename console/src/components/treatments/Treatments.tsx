import { dayOf, formatDate } from '@dental/domain/input/dates';
import { TREATMENT_STATUS_NAMES, TREATMENT_STATUS_TONES } from '@dental/domain/text/treatments';
import type { Treatment } from '@dental/domain/wire/treatments';
import { BadgeCheck, Ban, Check, Clock, Stethoscope } from 'lucide-react';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Paged } from '@/components/ui/Paged';
import { EmptyState } from '@/components/ui/States';
import { StatusChip } from '@/components/ui/StatusChip';
import { Table } from '@/components/ui/Table';
import { useTreatments } from '@/hooks/treatments';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { TREATMENT_WORDS as WORDS } from '@/locales/treatments';
import { TreatmentDialog } from './TreatmentDialog';

const ICONS = { authorized: BadgeCheck, in_progress: Clock, completed: Check, cancelled: Ban };

const statusOf = ({ status }: Treatment) => (
  <StatusChip
    label={TREATMENT_STATUS_NAMES[LANGUAGE][status]}
    tone={TREATMENT_STATUS_TONES[status]}
    icon={ICONS[status]}
  />
);

const proceduresOf = ({ procedures }: Treatment) => (
  <ul className="min-w-0">
    {procedures.map(({ code, name, tooth }, index) => (
      <li key={index}>
        {name ?? code} {tooth && <span className="whitespace-nowrap text-muted">({WORDS.tooth(tooth)})</span>}
      </li>
    ))}
  </ul>
);

export function Treatments({ memberId }: { memberId: string }) {
  const pages = useTreatments(memberId);
  const [changingId, setChangingId] = useState<string>();
  const changing = pages.items.find(({ id }) => id === changingId);
  return (
    <>
      <h2 className="mt-8 text-heading font-semibold">{WORDS.treatments}</h2>
      <Paged pages={pages} empty={<EmptyState icon={Stethoscope} title={WORDS.empty} />}>
        <Table
          label={WORDS.treatments}
          rows={pages.items}
          keyOf={({ id }) => id}
          columns={[
            {
              title: WORDS.provider,
              cell: ({ providerName }) => <b className="font-semibold">{providerName}</b>,
            },
            { title: WORDS.procedures, cell: proceduresOf },
            { title: WORDS.started, cell: ({ startedAt }) => formatDate(dayOf(startedAt)) },
            { title: COMMON_WORDS.status, cell: statusOf },
            {
              title: COMMON_WORDS.actions,
              isEnd: true,
              cell: (treatment) => (
                <Button
                  label={WORDS.change}
                  variant="ghost"
                  className="lg:whitespace-nowrap"
                  onClick={() => setChangingId(treatment.id)}
                />
              ),
            },
          ]}
        />
      </Paged>
      {changing && <TreatmentDialog treatment={changing} onClose={() => setChangingId(undefined)} />}
    </>
  );
}
