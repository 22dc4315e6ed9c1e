// A question with its four options and, once answered, its explanation.

import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import { Notice } from '../../components/feedback/Notice';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Column } from '../../components/layout/Column';
import { useIsCompactLayout } from '../../components/layout/useIsCompactLayout';
import { AppText } from '../../components/text/AppText';
import type { QuizQuestion } from '../../services/api/quiz';
import { AnswerOption, type OptionState } from './AnswerOption';
import { RoadScene } from './RoadScene';

interface QuestionViewProps {
  question: QuizQuestion;
  /** From 0 at the round's first question to 1 at its last. */
  progress: number;
  /** The option whose answer is on its way to the server. */
  pendingIndex: number | null;
  onAnswer: (selectedIndex: number) => void;
}

const TOPICS: Record<
  QuizQuestion['topic'],
  { label: string; icon: LucideIcon }
> = {
  weather: { label: 'Weather and light', icon: CloudRain },
  awareness: { label: 'Reading the road', icon: Eye },
  fitness: { label: 'Fit to drive', icon: Coffee },
  vehicle: { label: 'Your vehicle', icon: Wrench },
  sharing: { label: 'Sharing the road', icon: Bike },
  emergencies: { label: 'Emergencies', icon: Siren },
};

export function QuestionView({
  question,
  progress,
  pendingIndex,
  onAnswer,
}: QuestionViewProps) {
  const { answer, options } = question;
  const isCompact = useIsCompactLayout();
  const topic = TOPICS[question.topic];
  const verdict = answer?.isCorrect ? 'Correct.' : 'Not quite.';
  useAnnouncement(answer ? `${verdict} ${answer.explanation}` : undefined);

  function getOptionState(index: number): OptionState {
    if (!answer) {
      if (pendingIndex === null) return 'open';
      return index === pendingIndex ? 'pending' : 'closed';
    }
    if (index === answer.correctIndex) return 'correct';
    return index === answer.selectedIndex ? 'wrong' : 'closed';
  }

  return (
    <Column gap="l">
      {!isCompact && <RoadScene signIcon={topic.icon} progress={progress} />}
      <Column gap="xs">
        <AppText variant="label" color="textSecondary">
          {topic.label}
        </AppText>
        <AppText role="heading" variant="title">
          {question.text}
        </AppText>
      </Column>
      <Column gap="s">
        {options.map((text, index) => (
          <AnswerOption
            key={text}
            letter={'ABCD'[index]}
            text={text}
            state={getOptionState(index)}
            onPress={() => onAnswer(index)}
          />
        ))}
      </Column>
      {answer && (
        <Notice
          icon={Lightbulb}
          tone="accent"
          title={`${verdict} ${answer.tip}`}
          message={answer.explanation}
        />
      )}
    </Column>
  );
}
