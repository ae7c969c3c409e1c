import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import mapboxLogo from '../../../assets/mapbox-logo.png';
import { SPACING } from '../../../common/theme';
import { useServices } from '../../contexts/ServicesContext';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ATTRIBUTION_LINKS = [
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'improve', url: 'https://www.mapbox.com/map-feedback/' },
] as const;

/** The logo and the three links that Mapbox's terms require on the map. */
export function MapAttribution(): ReactElement {
  const { t } = useTranslation();
  const { systemLinks } = useServices();

  return (
    <Row justify="space-around" style={styles.links}>
      <Image source={mapboxLogo} alt={t('geo.map.attribution.logo')} style={styles.logo} />
      {ATTRIBUTION_LINKS.map(({ name, url }) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => void systemLinks.openUrl(url)}
          style={[styles.link, name === 'improve' && styles.wrappingLink]}
        >
          <Text size="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1}>
            {t(`geo.map.attribution.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { paddingHorizontal: SPACING.sm },
  link: { justifyContent: 'center' },
  wrappingLink: { flexShrink: 1 },
  logo: { position: 'absolute', left: SPACING.sm, top: -31, width: 88, height: 23 },
});
