import { memo } from 'react';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Answers from '../../components/help/Answers';
import NumberedSteps from '../../components/help/NumberedSteps';
import { GUIDES } from '../../constants/helpGuides';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { HelpTopic } from '../../types/help';
import type { RootProps } from '../../types/navigation';

const MINE = { personId: null };

function HelpGuideScreen({ navigation, route }: RootProps<'HelpGuide'>) {
  const { navigate, goBack } = navigation;
  const showMoney = useShowMoney();
  const links: Record<HelpTopic, [label: string, follow: () => void]> = {
    shifts: ['Add a shift', () => navigate('ShiftEditor', MINE)],
    patterns: ['Add a pattern', () => navigate('PatternEditor', MINE)],
    people: ['Open People', () => navigate('People')],
    paydays: ['Open Money', showMoney],
    savings: ['Open Money', showMoney],
    alarms: ['Open Alarms', () => navigate('Alarms')],
    sync: ['Open Account', () => navigate('Account')],
    backup: ['Open Backup', () => navigate('Backup')],
  };
  const { title, summary, steps, answers } = GUIDES[route.params.topic];
  const [label, follow] = links[route.params.topic];

  return (
    <Screen
      header={<Header eyebrow="Help guide" title={title} onBack={goBack} />}
    >
      <Section title={summary}>
        <NumberedSteps steps={steps} />
        <Button label={label} onPress={follow} />
      </Section>
      <Section title="Good to know">
        <Answers answers={answers} />
      </Section>
    </Screen>
  );
}

export default memo(HelpGuideScreen);
