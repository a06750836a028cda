import { taxYears } from '@dental/domain/rules/taxStatement';
import { Download } from 'lucide-react';
import { useState } from 'react';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Select } from '@/components/ui/Field';
import { useTaxSpreadsheet } from '@/hooks/batches';
import { useToday } from '@/hooks/useToday';
import { BATCH_WORDS as WORDS } from '@/locales/batches';

export function TaxSpreadsheet() {
  const { years, usual } = taxYears(useToday());
  const [year, setYear] = useState(usual);
  const download = useTaxSpreadsheet();
  return (
    <Card>
      <div className="flex flex-wrap items-end gap-12">
        <Select label={WORDS.taxYear} value={year} onChange={({ target }) => setYear(Number(target.value))}>
          {years.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </Select>
        <Button
          label={WORDS.taxDownload}
          icon={Download}
          variant="outline"
          isBusy={download.isPending}
          onClick={() => download.mutate(year)}
        />
      </div>
      <p className="text-muted">{WORDS.taxHint}</p>
      <FailureBanner error={download.error} />
    </Card>
  );
}
