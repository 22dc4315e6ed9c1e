// The quiz's start: the best scores and every earlier result.

import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { PagedList } from '../../components/feedback/PagedList';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { formatClockTime, formatCount } from '../../domain/formatting';
import { QUESTIONS_PER_ROUND, type QuizResult } from '../../services/api/quiz';
import { QuizIntroduction } from './QuizIntroduction';
import { ScoreRing } from './ScoreRing';
import { useQuizResults, useStartRound } from './useQuiz';

function BestScores({ results }: { results: QuizResult[] }) {
  return (
    <Section title="Best scores">
      <Card>
        <Row justify="space-around" wraps>
          {results.map(({ id, score, playedAt }) => (
            <Column key={id} gap="s" align="center">
              <ScoreRing score={score} size={72} />
              <AppText variant="detail" color="textSecondary">
                {format(playedAt, 'd MMM')}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

function ResultRow({ score, playedAt }: QuizResult) {
  return (
    <ListRow
      title={format(playedAt, 'EEE d MMM yyyy')}
      subtitle={formatClockTime(playedAt)}
      trailing={
        <AppText variant="row" isTabular>
          {score}/{QUESTIONS_PER_ROUND}
        </AppText>
      }
    />
  );
}

export function QuizScreen() {
  const navigation = useNavigation();
  const resultsQuery = useQuizResults();
  const startAction = useStartRound(round => {
    // During the request the user may have gone back, or started an SOS.
    if (navigation.isFocused()) navigation.navigate('QuizRound', { round });
  });
  const results = resultsQuery.data;

  const header = results?.totalCount ? (
    <Column gap="gutter">
      <BestScores results={results.bestResults} />
      <Section
        title="History"
        accessory={
          <AppText variant="detail" color="textSecondary">
            {formatCount(results.totalCount, 'round')}
          </AppText>
        }
      />
    </Column>
  ) : undefined;

  return (
    <ScreenFrame
      back={{ label: 'Map', onPress: navigation.goBack }}
      title="Road quiz"
      footer={
        <Button
          label="Start quiz"
          isLoading={startAction.isPending}
          onPress={startAction.mutate}
        />
      }
    >
      <PagedList
        query={resultsQuery}
        header={header}
        renderItem={result => <ResultRow {...result} />}
        emptyState={<QuizIntroduction />}
      />
    </ScreenFrame>
  );
}
