import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import Calendar1 from 'lucide-react-native/icons/calendar-1';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { scopeInWords } from '../../domain/shifts/dutyWords';
import type { Day } from '../../types/days';
import type { Scope } from '../../types/rota';
import ChoiceSheet from '../common/ChoiceSheet';
import { SCOPES } from './scopes';

const ICONS = { day: Calendar1, later: CalendarArrowDown, all: Repeat };

interface Props {
  date: Day;
  /** A change to the cycle cannot be for one day, but a delete can. */
  purpose: 'delete' | 'change';
  onChoose(scope: Scope): void;
  onClose(): void;
}

function ScopeSheet({ date, purpose, onChoose, onClose }: Props) {
  const danger = purpose === 'delete';
  return (
    <ChoiceSheet
      title={danger ? 'Delete which days?' : 'Change which days?'}
      message="Days that you swapped or deleted stay as they are."
      choices={SCOPES.filter(({ value }) => danger || value !== 'day').map(
        ({ value, label }) => ({
          label,
          danger,
          icon: ICONS[value],
          detail: scopeInWords(value, date),
          onPress: () => onChoose(value),
        }),
      )}
      onClose={onClose}
    />
  );
}

export default memo(ScopeSheet);
