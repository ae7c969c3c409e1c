import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../common/records/site';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';

interface SiteCardProps {
  site: Site;
  isSelected: boolean;
  onPress: () => void;
}

export function SiteCard({ site, isSelected, onPress }: SiteCardProps): ReactElement {
  const { t } = useTranslation();
  const address = site.address || t('sites.noAddress');

  return (
    <Card
      aria-label={`${site.name}, ${address}`}
      aria-selected={isSelected}
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <Row>
        <Column flex={1} gap="xs">
          <Text size="subtitle" weight="semibold">
            {site.name}
          </Text>
          <StatusLine text={address} />
        </Column>
        {isSelected ? (
          <Icon name="check" size={22} color="primary" />
        ) : (
          <Icon name="chevron-right" size={22} />
        )}
      </Row>
    </Card>
  );
}
