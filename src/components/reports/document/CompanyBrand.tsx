import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportBranding } from '../../../../common/reports/snapshot';
import { LIGHT_COLORS, SPACING } from '../../../../common/theme';
import { LocalImage } from '../../photos/LocalImage';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const LOGO_HEIGHT = 48;
const MAX_LOGO_WIDTH = 192;

export function CompanyBrand({ branding: { name, logoUrl } }: { branding: ReportBranding }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <Row wrap gap="md">
      {logoUrl ? (
        <View style={styles.logoFrame}>
          <LocalImage
            source={logoUrl}
            contentFit="contain"
            style={{ height: LOGO_HEIGHT, width: Math.min(LOGO_HEIGHT * aspectRatio, MAX_LOGO_WIDTH) }}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </View>
      ) : null}
      <Text size="subtitle" weight="semibold" style={styles.name}>
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A logo is drawn for a white background, so its frame stays white in dark mode.
  logoFrame: { padding: SPACING.xs, borderRadius: SPACING.sm, backgroundColor: LIGHT_COLORS.surface },
  name: { flexGrow: 1, flexBasis: 160 },
});
