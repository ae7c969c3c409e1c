import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../../common/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useNumberEntry, type NumberField } from '../../hooks/forms/useNumberEntry';
import { Card } from './Card';
import { Keypad } from './Keypad';
import { Sheet } from './Sheet';
import { StatusLine } from './StatusLine';
import { ValueWithUnit } from './ValueWithUnit';

export interface NumberSheetProps extends NumberField {
  title: string;
  titleColor?: ColorName;
  /** Returns the line below the number, for the value that is being typed. */
  getHint?: (valueSI: number | null) => string | undefined;
  /** Returns the content below the number, for the value that is being typed. */
  renderPreview?: (valueSI: number | null) => ReactNode;
  /** When given, the tall key is Next. It is called after the typed value is accepted. */
  onNext?: () => void;
  onClose: () => void;
  /** Shown between the number and the keypad. */
  children?: ReactNode;
}

/** Edits one quantity in the user's units. A value outside `limits` is refused. */
export function NumberSheet({
  title,
  titleColor,
  getHint,
  renderPreview,
  onNext,
  onClose,
  children,
  ...field
}: NumberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLimits, getUnitSymbol } = useUnitFormatter();
  const entry = useNumberEntry(field);

  const rangeError = t('keypad.outOfRange', { range: formatLimits(field.limits, field.quantity) });
  useAnnouncement(entry.isRefused ? rangeError : undefined);
  const doneAction = { label: t('common.done'), onPress: () => entry.submit(onClose) };
  const nextAction = onNext && { label: t('keypad.next'), onPress: () => entry.submit(onNext) };
  const cancelAction = { label: t('common.cancel'), onPress: onClose };

  // An accidental swipe or tap outside the sheet must not lose a valid value.
  function submitAndClose(): void {
    entry.submit();
    onClose();
  }

  return (
    <Sheet
      title={title}
      titleColor={titleColor}
      action={nextAction ? doneAction : cancelAction}
      onClose={submitAndClose}
    >
      <Card
        isHighlighted
        accessible
        aria-live="polite"
        style={[{ gap: 0 }, entry.isRefused && { borderColor: colors.danger }]}
      >
        <ValueWithUnit
          size="readout"
          valueText={entry.displayText}
          unitSymbol={getUnitSymbol(field.quantity)}
          color={entry.isEdited ? 'text' : 'textSecondary'}
        />
        {entry.isRefused ? (
          <StatusLine icon="alert-circle" color="danger" text={rangeError} />
        ) : (
          <StatusLine text={getHint?.(entry.valueSI) ?? ' '} />
        )}
      </Card>
      {renderPreview?.(entry.valueSI)}
      {children}
      <Keypad onKeyPress={entry.pressKey} action={nextAction ?? doneAction} />
    </Sheet>
  );
}
