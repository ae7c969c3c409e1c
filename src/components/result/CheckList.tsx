import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { CheckRow } from './CheckRow';
import type { FaultCardProps } from './faultCardProps';

const COLLAPSED_CHECK_COUNT = 3;

/** Shows the quickest checks and the answered ones until it is expanded. */
export function CheckList({
  faultRank: { checks },
  readingSet: { checkAnswers },
  onAnswer,
}: FaultCardProps): ReactElement {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  const visibleChecks = checks.filter(
    (checkCode, index) => expansion.isOpen || index < COLLAPSED_CHECK_COUNT || checkCode in checkAnswers,
  );
  const hiddenCount = checks.length - visibleChecks.length;

  return (
    <View>
      {visibleChecks.map((checkCode) => (
        <CheckRow
          key={checkCode}
          checkCode={checkCode}
          isAnswered={checkCode in checkAnswers}
          onAnswer={onAnswer}
        />
      ))}
      {hiddenCount > 0 && (
        <>
          <Divider />
          <Button
            variant="text"
            icon="chevron-down"
            label={t('result.checks.showMore', { count: hiddenCount })}
            onPress={expansion.open}
          />
        </>
      )}
    </View>
  );
}
