import { memo, type ReactNode } from 'react';

import { TASK_LOOKS } from '../../constants/taskLooks';
import { t } from '../../locales';
import type { Report } from '../../reports/report';
import { Card } from '../UI/Card';
import { Figures, Particulars } from '../UI/Figures';
import { Icon, Tile } from '../UI/Icon';
import { Row, Section, Stack } from '../UI/Layout';
import { Text } from '../UI/Text';

export const ReportResults = memo(function ReportResults({ report }: { report: Report }): ReactNode {
  return (
    <>
      <Section title={report.clientName}>
        <Particulars entries={report.about} />
        {report.runs.length > 1 && <Figures entries={report.totals} />}
      </Section>
      <Stack>
        {report.runs.map(({ id, taskType, name, level, figures, details }) => (
          <Card key={id} testID={`report-${taskType}`}>
            <Row>
              <Tile>
                <Icon name={TASK_LOOKS[taskType].icon} />
              </Tile>
              <Stack gap="hair" fillsFrom={0}>
                <Text variant="strong" role="heading">
                  {name}
                </Text>
                <Text variant="caption" tone="secondary">
                  {level}
                </Text>
              </Stack>
            </Row>
            <Figures entries={figures} />
            {details.length > 0 && <Particulars entries={details} />}
          </Card>
        ))}
      </Stack>
      <Section title={t('report.settings')}>
        <Particulars entries={report.settings} />
      </Section>
    </>
  );
});
