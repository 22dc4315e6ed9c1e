// A tour's upcoming dates with their seats left, of which one is selected.

import { useState } from 'react';
import { View } from 'react-native';
import { TextLink } from '../../components/controls/TextLink';
import { InlineError } from '../../components/feedback/InlineError';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useIsCompactLayout } from '../../components/layout/useIsCompactLayout';
import { AppText } from '../../components/text/AppText';
import { describeUnavailability, type TourDate } from '../../domain/tour';
import { TourDateOption } from './TourDateOption';

interface TourDateSectionProps {
  dates: TourDate[];
  value: string | undefined;
  errorMessage?: string;
  onChange: (date: string) => void;
}

const PREVIEW_COUNT = 6;

export function TourDateSection({
  dates,
  value,
  errorMessage,
  onChange,
}: TourDateSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  // Two or three columns, less the gaps between them.
  const columnWidth = useIsCompactLayout() ? '48.5%' : '31.6%';
  const visibleDates = dates.filter(
    ({ date }, index) => isExpanded || index < PREVIEW_COUNT || date === value
  );
  return (
    <Section
      title="Dates"
      accessory={
        visibleDates.length < dates.length && (
          <TextLink
            label={`See all ${dates.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    >
      {dates.length > 0 ? (
        <Row role="radiogroup" aria-label="Date" wraps>
          {visibleDates.map(tourDate => (
            <View key={tourDate.date} style={{ width: columnWidth }}>
              <TourDateOption
                {...tourDate}
                isSelected={tourDate.date === value}
                showsSeatsLeft
                onSelect={onChange}
              />
            </View>
          ))}
        </Row>
      ) : (
        <AppText color="textSecondary">{describeUnavailability(dates)}</AppText>
      )}
      <InlineError message={errorMessage} />
    </Section>
  );
}
