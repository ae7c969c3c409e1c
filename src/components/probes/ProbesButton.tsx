import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';

/** Opens the Probes screen, which assigns probes to `coilIndex`. */
export function ProbesButton({ coilIndex, flex }: { coilIndex: number; flex?: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant="secondary"
      icon="bluetooth"
      label={t('probes.title')}
      flex={flex}
      onPress={() => navigation.navigate('Probes', { coilIndex })}
    />
  );
}
