// The Activity tab: what is happening now, who can see the user, and the history.

import { useState } from 'react';
import { ScrollingChipGroup } from '../../components/controls/ScrollingChipGroup';
import { PagedList } from '../../components/feedback/PagedList';
import { Column } from '../../components/layout/Column';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Section } from '../../components/layout/Section';
import type { HistoryResource } from '../../services/api/history';
import { HistoryEmptyState } from './list/HistoryEmptyState';
import { HistoryRow } from './list/HistoryRow';
import { IncomingSection } from './list/IncomingSection';
import { OpenEventSection } from './list/OpenEventSection';
import { PlannedTripSection } from './list/PlannedTripSection';
import { useHistory } from './list/useHistory';
import { ViewerSection } from './list/ViewerSection';
import { useTodayMs } from './useTodayMs';

const HISTORY_OPTIONS = [
  { value: 'trips', label: 'Trips' },
  { value: 'share-sessions', label: 'Shares' },
  { value: 'panic-alerts', label: 'SOS' },
  { value: 'watches', label: 'Received' },
] as const;

export function ActivityScreen() {
  const [resource, setResource] = useState<HistoryResource>('trips');
  const history = useHistory(resource);
  const todayMs = useTodayMs();

  const header = (
    <Column gap="gutter">
      <IncomingSection todayMs={todayMs} />
      <OpenEventSection todayMs={todayMs} />
      <ViewerSection />
      <PlannedTripSection todayMs={todayMs} />
      <Section title="History">
        <ScrollingChipGroup
          label="History"
          options={HISTORY_OPTIONS}
          value={resource}
          onChange={setResource}
        />
      </Section>
    </Column>
  );
  return (
    <ScreenFrame title="Activity">
      <PagedList
        query={history}
        header={header}
        renderItem={entry => <HistoryRow entry={entry} todayMs={todayMs} />}
        emptyState={<HistoryEmptyState resource={resource} />}
      />
    </ScreenFrame>
  );
}
