import { memo } from 'react';
import AppMark from '../../components/common/AppMark';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Text from '../../components/common/Text';
import Answers from '../../components/help/Answers';
import { SIZE } from '../../constants/layout';
import { VERSION } from '../../constants/version';
import type { RootProps } from '../../types/navigation';

const YOUR_DATA = [
  {
    question: 'Where is it kept?',
    answer:
      'On this device. If you sign in, a copy is kept in your account, where no other user can read it.',
  },
  {
    question: 'How do I remove it?',
    answer:
      'Delete account, on the Account screen, removes the cloud copy. Deleting the app removes your shifts and bills from this device.',
  },
];

const CREDITS = [
  {
    question: 'Figtree',
    answer:
      'Typeface by the Figtree Project Authors, under the SIL Open Font Licence.',
  },
  {
    question: 'Lucide',
    answer: 'Icons by the Lucide contributors, under the ISC licence.',
  },
];

function AboutScreen({ navigation }: RootProps<'About'>) {
  return (
    <Screen
      header={
        <Header
          eyebrow={`Version ${VERSION}`}
          title="Rotapenny"
          onBack={navigation.goBack}
          actions={<AppMark size={SIZE.touch} />}
        >
          <Text tone="onHeaderQuiet">
            When you work, when you are free together, and what must be paid
            before payday.
          </Text>
        </Header>
      }
    >
      <Section title="Your data">
        <Answers answers={YOUR_DATA} />
        <Button
          variant="outline"
          label="Open Account"
          onPress={() => navigation.navigate('Account')}
        />
      </Section>
      <Section title="With thanks to">
        <Answers answers={CREDITS} />
      </Section>
    </Screen>
  );
}

export default memo(AboutScreen);
