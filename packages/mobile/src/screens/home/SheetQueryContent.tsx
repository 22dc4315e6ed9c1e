// QueryContent for one part of a sheet, where a full error state would not fit.

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ComponentProps } from 'react';
import { Notice } from '../../components/feedback/Notice';
import type { QueryContent } from '../../components/feedback/QueryContent';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';

type SheetQueryContentProps<Data> = Omit<
  ComponentProps<typeof QueryContent<Data>>,
  'skeletonRowCount'
> & {
  /** Names what failed to load. */
  errorTitle: string;
};

export function SheetQueryContent<Data>({
  query,
  errorTitle,
  skeleton = <SkeletonRows rowCount={2} layout="rows" />,
  children,
}: SheetQueryContentProps<Data>) {
  const hasFailed =
    query.data === undefined && query.error && !query.isFetching;
  useAnnouncement(hasFailed ? errorTitle : undefined);
  if (query.data !== undefined) return children(query.data);
  if (!hasFailed) return skeleton;
  return (
    <Notice
      icon={CloudAlert}
      title={errorTitle}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
