import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { ADDITIONS } from '../../constants/additions';
import { repeatInWords } from '../../domain/bills/billWords';
import { moneyInWords } from '../../domain/money/amounts';
import { dutyHours, dutyTitle } from '../../domain/shifts/dutyWords';
import { useAppSelector } from '../../hooks/store';
import { useTheme } from '../../hooks/useTheme';
import { selectBills } from '../../store/selectors/money';
import { selectEnteredDuties } from '../../store/selectors/setup';
import { selectClock } from '../../store/selectors/surroundings';
import BillLogo from '../bills/BillLogo';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import ShiftTile from '../common/ShiftTile';
import EntryCard from './EntryCard';
import SetupFrame, { type SetupPlace } from './SetupFrame';

interface Props {
  place: SetupPlace;
}

function FirstEntryStep({ place }: Props) {
  const { navigate } = useNavigation();
  const palette = useTheme();
  const clock = useAppSelector(selectClock);
  const duties = useAppSelector(selectEnteredDuties);
  const bills = useAppSelector(selectBills);
  const started = duties.length + bills.length > 0;
  const tick = <CircleCheck color={palette.success} />;
  return (
    <SetupFrame
      place={place}
      question={
        started ? 'That’s a good start' : 'Add your first shift or bill'
      }
      purpose={
        started
          ? 'Add more now, or whenever you like.'
          : 'One is enough. Pick whichever comes next.'
      }
      footer={
        <Button
          variant={started ? 'primary' : 'outline'}
          label={started ? 'Continue' : 'Not now'}
          onPress={place.onNext}
        />
      }
    >
      {started && (
        <Section title="Added">
          <Card divided>
            {duties.map(({ key, duty, when }) => (
              <ListRow
                key={key}
                title={dutyTitle(duty)}
                detail={`${when} · ${dutyHours(duty, clock)}`}
                leading={<ShiftTile type={duty.type} />}
                trailing={tick}
              />
            ))}
            {bills.map(bill => (
              <ListRow
                key={bill.id}
                title={bill.name}
                detail={`${moneyInWords(bill)} · ${repeatInWords(bill)}`}
                leading={<BillLogo bill={bill} />}
                trailing={tick}
              />
            ))}
          </Card>
        </Section>
      )}
      <Columns>
        <EntryCard
          {...ADDITIONS.shift}
          onPress={() => navigate('ShiftEditor', { personId: null })}
        />
        <EntryCard {...ADDITIONS.bill} onPress={() => navigate('BillEditor')} />
      </Columns>
    </SetupFrame>
  );
}

export default memo(FirstEntryStep);
