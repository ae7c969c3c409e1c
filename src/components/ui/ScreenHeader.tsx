import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../common/theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons or a badge, at the trailing edge. */
  headerActions?: ReactNode;
}

/** A large title on the first screen of a tab; a back button and a smaller title on the others. */
export function ScreenHeader({ title, subtitle, headerActions }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);

  return (
    <View style={[styles.header, isFirstScreen && styles.firstScreenHeader]}>
      {!isFirstScreen && (
        <IconButton icon="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <Column flex={1}>
        <Text role="heading" size={isFirstScreen ? 'heading' : 'title'} weight="bold" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {headerActions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingRight: SPACING.xs,
    paddingVertical: 6,
  },
  firstScreenHeader: { paddingLeft: SPACING.lg },
});
