import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Stepper from '../../components/common/Stepper';
import SwitchRow from '../../components/common/SwitchRow';
import TextField from '../../components/common/TextField';
import FreeWeeksQuestion from '../../components/sharing/FreeWeeksQuestion';
import OtherWays from '../../components/sharing/OtherWays';
import WeekPicture from '../../components/sharing/WeekPicture';
import { rangeTitle, shortDay } from '../../domain/dayWords';
import { weekWording } from '../../domain/rotaCode/picture';
import { useAppSelector } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOutgoingRota } from '../../hooks/useOutgoingRota';
import { selectClock } from '../../store/selectors/surroundings';
import type { RootProps } from '../../types/navigation';
import { NAME_LIMIT } from '../../types/records/fields';

const MOST_WEEKS = 12;

function ShareCardScreen({ route }: RootProps<'ShareCard'>) {
  const clock = useAppSelector(selectClock);
  const { close } = useLeaveGuard(false);
  const { choices, choose, shared, send, ...outgoing } = useOutgoingRota(
    route.params.date,
  );

  const header = (
    <Header
      title="Share rota"
      eyebrow={rangeTitle(shared)}
      onClose={close}
      actions={
        <>
          <IconButton
            variant="header"
            icon={ChevronLeft}
            label="Previous week"
            onPress={() => outgoing.moveByWeeks(-1)}
          />
          <IconButton
            variant="header"
            icon={ChevronRight}
            label="Next week"
            onPress={() => outgoing.moveByWeeks(1)}
          />
        </>
      }
    />
  );

  const footer = (
    <>
      {!!outgoing.fault && <Banner kind="error" message={outgoing.fault} />}
      <Columns>
        <Button
          variant="outline"
          icon={Copy}
          label="Copy code"
          onPress={() => send('clipboard')}
        />
        <Button icon={Share2} label="Share" onPress={() => send('picture')} />
      </Columns>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <WeekPicture
        ref={outgoing.drawing}
        wording={weekWording(shared, clock)}
      />
      <Card divided>
        <SwitchRow
          label="Show times"
          detail="Duty names and places are never shared"
          value={choices.showTimes}
          onChange={showTimes => choose({ showTimes })}
        />
      </Card>
      <Stepper
        label="Weeks"
        min={1}
        max={MOST_WEEKS}
        unit={choices.weeks === 1 ? 'week' : 'weeks'}
        hint={
          choices.weeks > 1
            ? `The code runs to ${shortDay(shared.to)}. The picture shows the first week.`
            : undefined
        }
        value={choices.weeks}
        onChange={weeks => choose({ weeks })}
      />
      <TextField
        label="Your name"
        placeholder="Optional"
        maxLength={NAME_LIMIT}
        autoCapitalize="words"
        autoComplete="given-name"
        value={choices.name}
        onChange={name => choose({ name })}
      />
      <OtherWays onSend={send} />
      {outgoing.question && (
        <FreeWeeksQuestion from={shared.from} {...outgoing.question} />
      )}
    </Screen>
  );
}

export default memo(ShareCardScreen);
