// A tour's dates, added with the platform's picker and removed with a tap.

import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { InlineError } from '../../components/feedback/InlineError';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useServices } from '../../context/ServicesContext';
import { addTourDate, formatTourDate } from '../../domain/tour';
import { fieldLimits } from '../../services/api/generated/fieldLimits';
import type { TourValues } from './useTourForm';

const MAX_DATE_COUNT = fieldLimits.TourRequest.dates.maxItems;

export function DatesField({ control }: { control: Control<TourValues> }) {
  const { DateTimePicker } = useServices().device;
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'dates',
    rules: { required: 'Add at least one date.' },
  });
  const dates = field.value;
  const lastDate = dates.at(-1);
  const isFull = dates.length >= MAX_DATE_COUNT;

  function handleAddDate() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function handleConfirm(day: Date) {
    setIsPicking(false);
    field.onChange(addTourDate(dates, day));
  }

  return (
    <Section
      title="Dates"
      footnote={
        isFull ? `A tour can have up to ${MAX_DATE_COUNT} dates.` : undefined
      }
    >
      {dates.length > 0 && (
        <Row wraps style={styles.chips}>
          {dates.map(date => (
            <Chip
              key={date}
              role="button"
              label={formatTourDate(date)}
              accessibilityLabel={`Remove ${formatTourDate(date)}`}
              trailingIcon={X}
              isSelected={false}
              onPress={() =>
                field.onChange(dates.filter(other => other !== date))
              }
            />
          ))}
        </Row>
      )}
      <Button
        label="Add a date"
        icon={CalendarPlus}
        variant="secondary"
        size="small"
        isDisabled={isFull}
        onPress={handleAddDate}
      />
      <InlineError message={fieldState.error?.message} />
      {isPicking && (
        <DateTimePicker
          title="Tour date"
          mode="date"
          value={lastDate ? parseISO(lastDate) : startOfTomorrow()}
          minimumDate={startOfToday()}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
