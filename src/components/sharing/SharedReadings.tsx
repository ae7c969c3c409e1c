import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LatestFrame } from '../../../common/api/shares';
import { formatFrameAge, isFrameStale } from '../../../common/sharing/frameAge';
import { createSectionViews, formatSharedSetup } from '../../../common/sharing/frameView';
import { SPACING } from '../../../common/theme';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useWakeLock } from '../../hooks/device/useWakeLock';
import { joinParts } from '../../services/i18n/joinParts';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { StatusLine } from '../ui/StatusLine';
import { SharedSection } from './SharedSection';

interface SharedReadingsProps extends LatestFrame {
  /** The viewer's last request failed. */
  isOffline: boolean;
}

export function SharedReadings({ companyName, frame, ageMs, isOffline }: SharedReadingsProps): ReactElement {
  const { t } = useTranslation();
  const sections = createSectionViews(frame, useUnitFormatter());
  const isStale = isFrameStale(ageMs);
  useWakeLock();

  return (
    <Screen
      title={t('sharing.viewer.title')}
      subtitle={formatSharedSetup(frame.setup)}
      headerActions={
        <View style={styles.badge}>
          <Badge
            tone={isStale ? 'warning' : 'success'}
            label={t(isStale ? 'sharing.viewer.stale' : 'sharing.viewer.live')}
          />
        </View>
      }
    >
      <StatusLine text={joinParts([companyName, formatFrameAge(ageMs)])} />
      {isStale && (
        <Banner
          tone="warning"
          title={isOffline ? t('sharing.viewer.offline') : undefined}
          message={t('sharing.viewer.staleMessage')}
        />
      )}
      {sections.map((section) => (
        <SharedSection key={section.title} section={section} isFrameStale={isStale} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.md },
});
