import { addDays, formatDate, parseDate, type PlainDate } from '@dental/domain/input/dates';
import { MAX_SERVICE_AGE_DAYS } from '@dental/domain/rules/limits';
import { LANGUAGE_TAGS } from '@dental/domain/text/language';
import Calendar from 'lucide-react-native/icons/calendar';
import { Suspense, use, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ChoiceChips } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { DatePicker } from '@/device/pickers/datePicker';
import type { Prefill } from '@/hooks/requests/form/usePrefill';
import { useAnswer } from '@/hooks/requests/form/useValues';
import { useToday } from '@/hooks/useToday';
import { COMMON_WORDS } from '@/locales/common';
import { LANGUAGE } from '@/locales/language';
import { FILING_WORDS } from '@/locales/requests/filing';
import { SchemeContext } from '@/theme/palette';
import { AnswerField } from './AnswerField';
import { dateMask } from './dateMask';

// The picker works in the phone's own time zone. Its day is read there too, so no zone can shift it.
const localNoon = (day: PlainDate) => new Date(`${day}T12:00:00`);
const localDay = (at: Date) =>
  new Date(Date.UTC(at.getFullYear(), at.getMonth(), at.getDate())).toISOString().slice(0, 10);

export function ServiceDateField({ prefill }: { prefill: Prefill }) {
  const today = useToday();
  const scheme = use(SchemeContext);
  const field = useAnswer('serviceDate');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="gap-4">
      <AnswerField
        prefill={prefill}
        name="serviceDate"
        label={FILING_WORDS.parts.date}
        hint={FILING_WORDS.serviceDateHint}
        placeholder={FILING_WORDS.datePattern}
        inputMode="numeric"
        mask={dateMask}
        maxLength={20}
        next="providerName"
        trailing={
          DatePicker && (
            <IconButton
              icon={Calendar}
              tone="brand"
              label={FILING_WORDS.pickDate}
              onPress={() => {
                // iOS would draw the keyboard over the picker.
                Keyboard.dismiss();
                setIsOpen(true);
              }}
            />
          )
        }
      />
      <ChoiceChips
        label={FILING_WORDS.recentDays}
        options={FILING_WORDS.daysAgo.map((label, days) => ({
          label,
          value: formatDate(addDays(today, -days)),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {DatePicker && isOpen && (
        <Suspense>
          <DatePicker
            modal
            open
            mode="date"
            theme={scheme}
            locale={LANGUAGE_TAGS[LANGUAGE]}
            title={FILING_WORDS.parts.date}
            confirmText={FILING_WORDS.confirm}
            cancelText={COMMON_WORDS.cancel}
            date={localNoon(parseDate(field.value) ?? today)}
            minimumDate={localNoon(addDays(today, -MAX_SERVICE_AGE_DAYS))}
            maximumDate={localNoon(today)}
            onCancel={() => setIsOpen(false)}
            onConfirm={(at) => {
              setIsOpen(false);
              field.onChange(formatDate(localDay(at)));
            }}
          />
        </Suspense>
      )}
    </View>
  );
}
