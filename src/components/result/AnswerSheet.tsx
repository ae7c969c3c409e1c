import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  checkAnswerSchema,
  getCheckEffort,
  type AnswerableCheckCode,
  type CheckAnswer,
} from '../../../common/measurement/checks';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useAnswerCheck } from '../../hooks/history/useAnswerCheck';
import { formatFinding } from '../../services/i18n/formatDiagnosis';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';
import { SelectableRow } from '../ui/SelectableRow';
import { Sheet } from '../ui/Sheet';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';

interface AnswerSheetProps {
  readingSet: ReadingSet;
  checkCode: AnswerableCheckCode;
  onClose: () => void;
}

export function AnswerSheet({ readingSet, checkCode, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const save = useAnswerCheck(readingSet.id, checkCode);
  const storedAnswer = readingSet.checkAnswers[checkCode];

  function saveAnswer(answer: CheckAnswer | null): void {
    save.mutate(answer, { onSuccess: onClose });
  }

  return (
    <Sheet title={t(`diagnosis.checks.${checkCode}.name`)} onClose={onClose}>
      <Text>{t(`diagnosis.checks.${checkCode}.method`)}</Text>
      <StatusLine icon="clock-outline" text={t(`diagnosis.effortDurations.${getCheckEffort(checkCode)}`)} />
      <ListGroup>
        {checkAnswerSchema.options.map((answer) => (
          <SelectableRow
            key={answer}
            title={formatFinding(t, formatter, { code: checkCode, answer })}
            isSelected={answer === storedAnswer}
            onPress={() => saveAnswer(answer)}
          />
        ))}
      </ListGroup>
      {save.isError && <SaveErrorBanner onRetry={() => saveAnswer(save.variables)} />}
      {storedAnswer && (
        <Button variant="text" label={t('result.checks.clearAnswer')} onPress={() => saveAnswer(null)} />
      )}
    </Sheet>
  );
}
