// What the quiz is, for a user who has not played yet.

import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { Column } from '../../components/layout/Column';
import { AppText } from '../../components/text/AppText';
import { RoadScene } from './RoadScene';

export function QuizIntroduction() {
  return (
    <Column gap="gutter">
      <RoadScene signIcon={GraduationCap} progress={0.3} />
      <Column gap="s">
        <AppText role="heading" variant="headline">
          How well do you know the road?
        </AppText>
        <AppText color="textSecondary">
          Five quick questions, with an explanation after each. Play while
          you’re parked; your scores appear here.
        </AppText>
      </Column>
    </Column>
  );
}
