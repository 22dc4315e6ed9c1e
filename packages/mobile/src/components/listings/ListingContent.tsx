// Renders a driver or a tour, which may be hidden or deleted while it is open.

import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../services/api/ApiError';
import { EmptyState } from '../feedback/EmptyState';
import { QueryContent } from '../feedback/QueryContent';
import { ListingSkeleton } from './ListingSkeleton';

/** Returns the query's data, unless a later request found the listing gone. */
export function getListing<Data>(query: UseQueryResult<Data>) {
  return hasErrorCode(query.error, 'not_found') ? undefined : query.data;
}

interface ListingContentProps<Data> {
  kind: 'driver' | 'tour';
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function ListingContent<Data>({
  kind,
  query,
  children,
}: ListingContentProps<Data>) {
  const navigation = useNavigation();
  if (!hasErrorCode(query.error, 'not_found'))
    return (
      <QueryContent query={query} skeleton={<ListingSkeleton kind={kind} />}>
        {children}
      </QueryContent>
    );
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={`This ${kind} isn’t listed`}
      message="The listing was removed, or is hidden after reports."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
