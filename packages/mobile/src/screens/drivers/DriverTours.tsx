// The tours that a driver offers. Renders nothing if there are none.

import { Button } from '../../components/controls/Button';
import { Section } from '../../components/layout/Section';
import { TourCard } from '../../components/listings/TourCard';
import { useTours } from '../../hooks/useTours';

export function DriverTours({ driverId }: { driverId: string }) {
  const toursQuery = useTours(driverId);
  if (!toursQuery.data?.items.length) return null;
  return (
    <Section title="Tours">
      {toursQuery.data.items.map(tour => (
        <TourCard key={tour.id} tour={tour} />
      ))}
      {toursQuery.hasNextPage && (
        <Button
          label="Show more tours"
          variant="plain"
          isLoading={toursQuery.isFetchingNextPage}
          onPress={toursQuery.fetchNextPage}
        />
      )}
    </Section>
  );
}
