import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { memo } from 'react';
import AccountRow from '../../components/account/AccountRow';
import AlarmsRow from '../../components/alarms/AlarmsRow';
import Card from '../../components/common/Card';
import Header from '../../components/common/Header';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import TopicTile from '../../components/common/TopicTile';
import PremiumRow from '../../components/premium/PremiumRow';
import PreferencesCard from '../../components/settings/PreferencesCard';
import { TONES } from '../../constants/colors';
import { scheduleInWords } from '../../domain/paydays/payWords';
import { listed } from '../../domain/words';
import { useAppSelector } from '../../hooks/store';
import { selectPaySchedule } from '../../store/selectors/pay';
import { selectPeople } from '../../store/selectors/rotas';
import type { TabbedProps } from '../../types/navigation';

const MOST_NAMES = 3;

function SettingsScreen({ navigation }: TabbedProps<'Settings'>) {
  const schedule = useAppSelector(selectPaySchedule);
  const names = useAppSelector(selectPeople).map(person => person.name);
  const who =
    names.length > MOST_NAMES ? `${names.length} people` : listed(names);
  const aboutTheApp = (
    <>
      <Section title="Preferences">
        <PreferencesCard />
      </Section>
      <Section title="Help">
        <Card divided>
          <ListRow
            title="Help guides"
            detail="How each part works"
            leading={<IconTile icon={LifeBuoy} tone={TONES.green} />}
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            title="About"
            detail="Your data, credits and this version"
            leading={<IconTile icon={Info} tone={TONES.slate} />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </Section>
    </>
  );
  return (
    <Screen header={<Header title="Settings" />} aside={aboutTheApp}>
      <Section title="Planning">
        <Card divided>
          <ListRow
            title="Pay schedule"
            detail={schedule ? scheduleInWords(schedule) : 'Not set yet'}
            leading={<TopicTile topic="paydays" />}
            onPress={() => navigation.navigate('PaySchedule')}
          />
          <ListRow
            title="People"
            detail={who || 'See someone’s rota beside yours'}
            leading={<TopicTile topic="people" />}
            onPress={() => navigation.navigate('People')}
          />
          <AlarmsRow />
        </Card>
      </Section>
      <Section title="Account and data">
        <Card divided>
          <AccountRow />
          <ListRow
            title="Backup"
            detail="Export or import a locked file"
            leading={<TopicTile topic="backup" />}
            onPress={() => navigation.navigate('Backup')}
          />
          <PremiumRow />
        </Card>
      </Section>
    </Screen>
  );
}

export default memo(SettingsScreen);
