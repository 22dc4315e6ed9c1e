// Every note of a hazard, a page at a time.

import { Button } from '../../../components/controls/Button';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { useServices } from '../../../context/ServicesContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { fetchHazardNotes } from '../../../services/api/hazards';
import { NoteRow } from './NoteRow';

export function AllHazardNotes({ hazardId }: { hazardId: string }) {
  const { http } = useServices();
  const query = usePagedQuery(['hazards', hazardId, 'notes'], cursor =>
    fetchHazardNotes(http, hazardId, cursor)
  );
  return (
    <>
      <QueryContent query={query} skeletonRowCount={2}>
        {({ items }) =>
          items.map(note => <NoteRow key={note.id} note={note} />)
        }
      </QueryContent>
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
