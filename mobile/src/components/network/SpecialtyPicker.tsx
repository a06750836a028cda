import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/States';
import { useSpecialties } from '@/hooks/network/providers';
import { NETWORK_WORDS as WORDS } from '@/locales/network';

type SpecialtyPickerProps = { value?: string; onChange: (specialty?: string) => void };

export function SpecialtyPicker({ value, onChange }: SpecialtyPickerProps) {
  const specialties = useSpecialties();
  const [isOpen, setIsOpen] = useState(false);
  const label = value ?? WORDS.anySpecialty;

  function choose(specialty?: string) {
    onChange(specialty);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={label}
        aria-label={`${WORDS.specialty}: ${label}`}
        icon={ListFilter}
        variant={value ? 'soft' : 'outline'}
        tone={value ? 'brand' : 'neutral'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={WORDS.specialty} onClose={() => setIsOpen(false)}>
        <Loaded query={specialties}>
          {(names) => (
            <ChoiceChips
              label={WORDS.specialty}
              options={[undefined, ...names].map((name) => ({
                value: name,
                label: name ?? WORDS.anySpecialty,
              }))}
              value={value}
              onChange={choose}
            />
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
