// A hazard's latest notes, or all of them, below the user's unsent ones.

import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { TextLink } from '../../../components/controls/TextLink';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { Column } from '../../../components/layout/Column';
import { Section } from '../../../components/layout/Section';
import { AppText } from '../../../components/text/AppText';
import { usePendingWrites } from '../../../hooks/usePendingWrites';
import { isNoteWrite, type HazardDetail } from '../../../services/api/hazards';
import { AllHazardNotes } from './AllHazardNotes';
import { NoteRow } from './NoteRow';
import { QueuedNoteRow } from './QueuedNoteRow';

interface HazardNotesProps {
  hazardId: string;
  hazardQuery: UseQueryResult<HazardDetail>;
}

const LATEST_NOTE_COUNT = 2;

export function HazardNotes({ hazardId, hazardQuery }: HazardNotesProps) {
  const [showsAll, setShowsAll] = useState(false);
  const { data: hazard, isError, isFetching, refetch } = hazardQuery;
  const queuedNotes = usePendingWrites(
    write =>
      isNoteWrite(write, hazardId) &&
      !hazard?.notes.some(({ id }) => id === write.body.id)
  );
  const hasFailed = !hazard && isError && !isFetching;

  function renderAccessory() {
    if (hasFailed) return <TextLink label="Try again" onPress={refetch} />;
    if (!hazard || hazard.noteCount <= LATEST_NOTE_COUNT) return null;
    return (
      <TextLink
        label={showsAll ? 'Show fewer' : `See all ${hazard.noteCount}`}
        onPress={() => setShowsAll(!showsAll)}
      />
    );
  }

  function renderNotes() {
    if (hasFailed) {
      return (
        <AppText variant="compact" weight="regular" color="textSecondary">
          Notes couldn’t be loaded. This is what your phone last knew.
        </AppText>
      );
    }
    if (!hazard) return <SkeletonRows rowCount={1} />;
    if (hazard.noteCount + queuedNotes.length === 0) {
      return (
        <AppText variant="compact" weight="regular" color="textSecondary">
          No notes yet. Tell others which lane, or how bad it is.
        </AppText>
      );
    }
    if (showsAll) return <AllHazardNotes hazardId={hazardId} />;
    return hazard.notes
      .slice(0, LATEST_NOTE_COUNT)
      .map(note => <NoteRow key={note.id} note={note} />);
  }

  return (
    <Section
      title={showsAll ? 'All notes' : 'Latest notes'}
      accessory={renderAccessory()}
    >
      <Column gap="m">
        {[...queuedNotes].reverse().map(({ id, body }) => (
          <QueuedNoteRow key={id} text={String(body.text)} />
        ))}
        {renderNotes()}
      </Column>
    </Section>
  );
}
