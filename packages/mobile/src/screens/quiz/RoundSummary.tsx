// The score of a finished round, and what each question taught.

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { ListRow } from '../../components/controls/ListRow';
import { Column } from '../../components/layout/Column';
import { RowGroup } from '../../components/layout/RowGroup';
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
        <ScoreRing score={score} size={160} />
        <AppText variant="headline" align="center">
          {HEADLINES_BY_SCORE[score]}
        </AppText>
      </Column>
      <RowGroup>
        {questions.map(
          ({ id, answer }) =>
            answer && (
              <ListRow
                key={id}
                title={answer.tip}
                accessible
                accessibilityLabel={`${answer.isCorrect ? 'Correct' : 'Missed'}: ${answer.tip}`}
                role="group"
                leading={
                  <IconCircle
                    icon={answer.isCorrect ? Check : X}
                    tone={answer.isCorrect ? 'success' : 'warning'}
                    size={28}
                  />
                }
              />
            )
        )}
      </RowGroup>
    </>
  );
}
