import { taxYears } from '@dental/domain/rules/taxStatement';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { failureMessage } from '@/api/failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { TAX_STATEMENT_WORDS as WORDS } from '@/locales/requests/taxStatement';
import { saveTaxStatement } from '@/services/files';

export function TaxStatementButton() {
  const { years, usual } = taxYears(useToday());
  const [year, setYear] = useState(usual);
  const [isOpen, setIsOpen] = useState(false);
  const saving = useMutation({ mutationFn: saveTaxStatement });
  return (
    <>
      <Button
        label={WORDS.title}
        icon={FileText}
        variant="ghost"
        className="-my-8"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={WORDS.title}
        onClose={() => setIsOpen(false)}
        footer={
          <Button label={WORDS.save(year)} isBusy={saving.isPending} onPress={() => saving.mutate(year)} />
        }
      >
        <Text tone="muted">{WORDS.hint}</Text>
        <ChoiceChips
          label={WORDS.year}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setYear}
        />
        {saving.error && <Banner tone="alert" message={failureMessage(saving.error)} />}
      </Sheet>
    </>
  );
}
