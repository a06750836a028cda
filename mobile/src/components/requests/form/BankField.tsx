import { bankName, searchBanks } from '@dental/domain/input/banks';
import { parseBankCode } from '@dental/domain/input/payout';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { PAYOUT_WORDS } from '@/locales/requests/payout';
import type { Payout } from '@/stores/drafts/format';

const MOST_SHOWN = 4;

/** Takes a bank's code, listed or not. Anything else is a search by name. */
export function BankField({ onFocus }: { onFocus?: () => void }) {
  const { control, setValue, setFocus } = useFormContext<Payout>();
  const typed = useWatch({ control, name: 'bank.code' });
  const code = parseBankCode(typed);
  const matches = !code && typed.trim() ? searchBanks(typed).slice(0, MOST_SHOWN) : [];
  const searchHint = typed.trim() && !matches.length ? PAYOUT_WORDS.noBank : PAYOUT_WORDS.bankHint;
  const name = code && (bankName(code) ?? PAYOUT_WORDS.unlistedBank);

  function choose(chosen: string) {
    setValue('bank.code', chosen);
    setFocus('bank.branch');
  }

  return (
    <View className="gap-8">
      <FormField
        control={control}
        name="bank.code"
        label={PAYOUT_WORDS.bank}
        hint={name ?? searchHint}
        autoCorrect={false}
        maxLength={60}
        onFocus={onFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => choose(matches[0]?.code ?? typed)}
      />
      {matches.length > 0 && (
        <RowGroup>
          {matches.map((bank) => (
            <ListRow
              key={bank.code}
              title={`${bank.code} · ${bank.name}`}
              trailing={false}
              onPress={() => choose(bank.code)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
