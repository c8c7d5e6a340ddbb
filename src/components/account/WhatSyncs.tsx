import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

function WhatSyncs() {
  return (
    <Section title="What syncs">
      <Card divided>
        <ListRow
          title="Rotas"
          detail="Shifts, patterns, people and alarm plans"
          leading={<IconTile icon={CalendarDays} tone={TONES.cyan} />}
        />
        <ListRow
          title="Money"
          detail="Paydays, bills, what’s paid and savings"
          leading={<IconTile icon={Wallet} tone={TONES.amber} />}
        />
        <ListRow
          title="Each device keeps its own"
          detail="Preferences, and whether alarms ring"
          leading={<IconTile icon={Smartphone} tone={TONES.slate} />}
        />
      </Card>
    </Section>
  );
}

export default memo(WhatSyncs);
