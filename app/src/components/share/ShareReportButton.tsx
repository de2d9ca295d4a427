import type { ReactNode } from 'react';

import type { SkillReport } from '../../domain/skill/skillReport';
import { getReportFileName } from '../../format/report/reportFileName';
import { renderReportHtml } from '../../format/report/reportHtml';
import { useToday } from '../../hooks/useClock';
import { useFileShare } from '../../hooks/useFileShare';
import { useProfile } from '../../stores/profile';
import { Banner } from '../Banner';
import { Button } from '../Button';

export function ShareReportButton({ report }: { report: SkillReport }): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const { shareFile, hasFailed } = useFileShare((files) =>
    files.sharePdf(
      getReportFileName(profile.displayName, today),
      renderReportHtml(report, profile, today),
    ),
  );

  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          message="The report could not be shared. Check that your phone has free space, then try again."
        />
      )}
      <Button label="Share with Trainer" icon="share-outline" onPress={shareFile} />
    </>
  );
}
