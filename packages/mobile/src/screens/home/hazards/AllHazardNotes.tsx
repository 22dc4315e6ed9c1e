// Every note of a hazard, a page at a time.

import { Button } from '../../../components/controls/Button';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { useServices } from '../../../context/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { fetchHazardNotes } from '../../../services/api/hazards';
import { SheetQueryContent } from '../SheetQueryContent';
import { NoteRow } from './NoteRow';

export function AllHazardNotes({ hazardId }: { hazardId: string }) {
  const { http } = useServices();
  const query = usePagedQuery(['hazards', hazardId, 'notes'], cursor =>
    fetchHazardNotes(http, hazardId, cursor)
  );
  return (
    <>
      <SheetQueryContent
        query={query}
        errorTitle="Couldn’t load the notes"
        skeleton={<SkeletonRows rowCount={2} />}
      >
        {({ items }) =>
          items.map(note => <NoteRow key={note.id} note={note} />)
        }
      </SheetQueryContent>
      {query.hasNextPage && (
        <Button
          label={
            query.isFetchNextPageError
              ? 'Couldn’t load more. Try again'
              : 'Show older notes'
          }
          variant="plain"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
