// The score of a finished round, and what each question taught.

import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { ListRow } from '../../components/controls/ListRow';
import { Column } from '../../components/layout/Column';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { IconCircle } from '../../components/text/IconCircle';
import type { QuizRound } from '../../services/api/quiz';
import { ScoreRing } from './ScoreRing';

const HEADLINES_BY_SCORE = [
  'Worth another go',
  'Worth another go',
  'Getting there',
  'Good going',
  'Nearly perfect',
  'Full marks',
];

export function RoundSummary({
  round: { score, questions },
}: {
  round: QuizRound;
}) {
  if (score === null) return null;
  return (
    <>
      <Column gap="m" align="center">
        <ScoreRing score={score} size={140} />
        <AppText variant="headline" align="center">
          {HEADLINES_BY_SCORE[score]}
        </AppText>
      </Column>
      <Section title="What to remember">
        <RowGroup>
          {questions.map(
            ({ id, answer }) =>
              answer && (
                <ListRow
                  key={id}
                  title={answer.tip}
                  subtitle={
                    answer.isCorrect ? undefined : 'You missed this one'
                  }
                  accessible
                  accessibilityLabel={`${answer.isCorrect ? 'Correct' : 'Missed'}: ${answer.tip}`}
                  role="group"
                  leading={
                    <IconCircle
                      icon={answer.isCorrect ? Check : Lightbulb}
                      tone={answer.isCorrect ? 'success' : 'warning'}
                      size={28}
                    />
                  }
                />
              )
          )}
        </RowGroup>
      </Section>
    </>
  );
}
