// Every comment about a driver, newest first.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/feedback/PagedList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { CommentRow } from './CommentRow';
import { useDriverComments } from './useDriverQueries';

export function DriverCommentsScreen({
  route,
}: StaticScreenProps<{ driverId: string; driverName: string }>) {
  const navigation = useNavigation();
  const { driverId, driverName } = route.params;
  return (
    <ScreenFrame
      back={{ label: driverName, onPress: navigation.goBack }}
      title="Comments"
    >
      <PagedList
        query={useDriverComments(driverId)}
        renderItem={review => <CommentRow review={review} />}
        emptyState={
          <EmptyState
            icon={MessageSquare}
            title="No comments yet"
            message="Travellers can add one when they rate this driver."
          />
        }
      />
    </ScreenFrame>
  );
}
