// A moderator's queue of reported items, and the record of decisions.

import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/feedback/PagedList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  fetchModerationCases,
  type ModerationList,
} from '../../services/api/moderation';
import { ModerationCaseCard } from './ModerationCaseCard';

const LIST_OPTIONS = [
  { value: 'queue', label: 'To review' },
  { value: 'decisions', label: 'Decided' },
] as const;

const EMPTY_STATES = {
  queue: (
    <EmptyState
      icon={ShieldCheck}
      tone="success"
      title="Nothing to review"
      message="Reported hazards, notes, drivers, reviews and tours appear here."
    />
  ),
  decisions: (
    <EmptyState
      icon={Gavel}
      title="No decisions yet"
      message="Each decision is recorded here, with who made it."
    />
  ),
};

export function ModerationQueueScreen() {
  const { http } = useServices();
  const navigation = useNavigation();
  const [list, setList] = useState<ModerationList>('queue');
  const query = usePagedQuery(['moderation', list], cursor =>
    fetchModerationCases(http, list, cursor)
  );

  return (
    <ScreenFrame
      title="Moderation"
      back={{ label: 'Settings', onPress: () => navigation.goBack() }}
    >
      <PagedList
        query={query}
        layout="cards"
        header={
          <ChipGroup<ModerationList>
            label="List"
            options={LIST_OPTIONS}
            value={list}
            onChange={setList}
          />
        }
        emptyState={EMPTY_STATES[list]}
        renderItem={item => <ModerationCaseCard moderationCase={item} />}
      />
    </ScreenFrame>
  );
}
