import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { repeatInWords } from '../../domain/bills/billWords';
import { moneyInWords } from '../../domain/money/amounts';
import { dutyHours, dutyTitle } from '../../domain/shifts/dutyWords';
import { useAppSelector } from '../../hooks/store';
import { useTheme } from '../../hooks/useTheme';
import { selectBills } from '../../store/selectors/money';
import { selectClock } from '../../store/selectors/surroundings';
import { selectEnteredDuties } from '../../store/selectors/today';
import BillLogo from '../bills/BillLogo';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import ShiftTile from '../common/ShiftTile';
import SetupFrame, { type SetupPlace } from './SetupFrame';

interface Props {
  place: SetupPlace;
}

function FirstEntryStep({ place }: Props) {
  const navigation = useNavigation();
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
          : 'One is enough to begin with. Start with whichever comes next.'
      }
      footer={started && <Button label="Continue" onPress={place.onNext} />}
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
      <Card divided>
        <ListRow
          title="Add shift"
          label="Add shift"
          detail="One date, several, or a repeating pattern"
          leading={<IconTile icon={CalendarPlus} tone={TONES.cyan} />}
          onPress={() => navigation.navigate('ShiftEditor', { personId: null })}
        />
        <ListRow
          title="Add bill"
          label="Add bill"
          detail="Rent, energy, a subscription or a one-off"
          leading={<IconTile icon={ReceiptText} tone={TONES.amber} />}
          onPress={() => navigation.navigate('BillEditor')}
        />
      </Card>
      {!started && (
        <Button variant="ghost" label="Not now" onPress={place.onNext} />
      )}
    </SetupFrame>
  );
}

export default memo(FirstEntryStep);
