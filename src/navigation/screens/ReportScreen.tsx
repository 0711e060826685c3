import type { ReactNode } from 'react';

import { ReportView } from '../../components/Report/ReportView';
import { useReport } from '../../hooks/queries';
import type { StackProps } from '../routes';

export function ReportScreen({ navigation, route }: StackProps<'Report'>): ReactNode {
  const { sessionId } = route.params;
  const report = useReport(sessionId);
  return report && <ReportView sessionId={sessionId} report={report} onDone={() => navigation.goBack()} />;
}
