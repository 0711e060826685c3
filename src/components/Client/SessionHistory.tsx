import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HISTORY_PAGE } from '../../hooks/queries';
import { t } from '../../locales';
import { formatAccuracy, poolCounts } from '../../reports/accuracy';
import { progressSeries } from '../../reports/progress';
import type { SessionListing } from '../../types/session';
import { formatMoment } from '../../utils/dates';
import { Button } from '../UI/Button';
import { Panes, Row, Section } from '../UI/Layout';
import { LinkRow } from '../UI/LinkRow';
import { Text } from '../UI/Text';
import { ProgressChart } from './ProgressChart';

interface Props {
  sessions: SessionListing[];
  total: number;
  offset: number;
  onPage: (offset: number) => void;
  onOpen: (sessionId: string) => void;
}

/** One page of sessions, as charts and as a list. */
export function SessionHistory({ sessions, total, offset, onPage, onOpen }: Props): ReactNode {
  const series = progressSeries(sessions);
  const last = total - offset;
  return (
    <>
      {total > HISTORY_PAGE && (
        <Row>
          <Button
            shape="round"
            icon="chevron-back"
            label={t('history.earlier')}
            disabled={last <= HISTORY_PAGE}
            onPress={() => onPage(offset + HISTORY_PAGE)}
          />
          <Text centered>
            {t('history.page', { first: Math.max(1, last - HISTORY_PAGE + 1), last, total })}
          </Text>
          <Button
            shape="round"
            icon="chevron-forward"
            label={t('history.later')}
            disabled={offset === 0}
            onPress={() => onPage(offset - HISTORY_PAGE)}
          />
        </Row>
      )}
      <Panes
        main={
          <Section
            title={t('progress.title')}
            hint={t(series.length > 0 ? 'progress.hint' : 'progress.empty')}
          >
            {series.map((one) => (
              <ProgressChart key={one.taskType} {...one} />
            ))}
          </Section>
        }
        side={
          <Section title={t('history.title')}>
            <View>
              {sessions.map(({ id, startedAt, status, runs }) => (
                <LinkRow
                  key={id}
                  testID="session-row"
                  title={formatMoment(startedAt)}
                  detail={uniq(runs.map(({ taskType }) => t(`tasks.${taskType}.name`))).join(', ')}
                  value={status === 'abandoned' ? t('history.abandoned') : formatAccuracy(poolCounts(runs))}
                  onPress={() => onOpen(id)}
                />
              ))}
            </View>
          </Section>
        }
      />
    </>
  );
}
