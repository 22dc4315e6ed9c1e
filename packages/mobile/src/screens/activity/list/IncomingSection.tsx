// The open alerts and shares of people who chose the user.

import { useStore } from 'zustand';
import { RowGroup } from '../../../components/layout/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useServices } from '../../../context/ServicesContext';
import { WatchRow } from './WatchRow';

export function IncomingSection({ todayMs }: { todayMs: number }) {
  const { watchAlerts } = useServices();
  const watches = useStore(watchAlerts.store, state => state.openWatches);
  if (watches.length === 0) return null;
  return (
    <Section title="People who chose you">
      <RowGroup>
        {watches.map(watch => (
          <WatchRow key={watch.id} watch={watch} todayMs={todayMs} />
        ))}
      </RowGroup>
    </Section>
  );
}
