import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import Users from 'lucide-react-native/icons/users';
import { memo, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import EmptyState from '../../components/common/EmptyState';
import FormScreen from '../../components/common/FormScreen';
import TextField from '../../components/common/TextField';
import ImportPreview from '../../components/sharing/ImportPreview';
import NewSenderFields from '../../components/sharing/NewSenderFields';
import { isWithin } from '../../domain/days';
import {
  likelyChoice,
  planImport,
  type NewSenderChoice,
} from '../../domain/rotaCode/importPlan';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useIncomingCode } from '../../hooks/useIncomingCode';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useShowInCalendar } from '../../hooks/useShowInCalendar';
import { selectPeople } from '../../store/selectors/rotas';
import { selectClock, selectToday } from '../../store/selectors/surroundings';
import { importRota } from '../../store/thunks/sharing';
import type { RootProps } from '../../types/navigation';

function ImportRotaScreen({ navigation, route }: RootProps<'ImportRota'>) {
  const dispatch = useAppDispatch();
  const show = useShowInCalendar();
  const records = useAppSelector(state => state.records);
  const people = useAppSelector(selectPeople);
  const today = useAppSelector(selectToday);
  const clock = useAppSelector(selectClock);
  const incoming = useIncomingCode(route.params?.paste ?? false);
  const [answer, setAnswer] = useState<NewSenderChoice & { sender: string }>();
  const [triedEmpty, setTriedEmpty] = useState(false);

  const { reading } = incoming;
  const code = reading?.ok ? reading.value : undefined;
  const choice = useMemo(
    // What was said of one sender is not carried over to another's code.
    () =>
      answer && answer.sender === code?.sender
        ? answer
        : likelyChoice(code, people, route.params),
    [answer, code, people, route.params],
  );
  const plan = useMemo(
    () => code && planImport(code, records, choice, Date.now()),
    [code, records, choice],
  );
  const guard = useLeaveGuard(!!plan && plan.changes.length > 0);

  function confirm() {
    if (!code) {
      Keyboard.dismiss();
      setTriedEmpty(!reading);
    } else if (navigation.isFocused()) {
      const personId = dispatch(importRota(code, choice));
      const date = isWithin(today, code) ? today : code.from;
      guard.leave(() => show({ personId, date }));
    }
  }

  return (
    <FormScreen
      title="Import a rota"
      guard={guard}
      saveLabel="Import rota"
      onSave={confirm}
    >
      <TextField
        label="Rota code"
        value={incoming.text}
        onChange={incoming.type}
        error={
          triedEmpty && !reading ? 'Paste a code or choose a file' : undefined
        }
        placeholder="The whole message will do"
        selectTextOnFocus={!!reading}
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
      />
      <Columns>
        <Button
          variant="outline"
          compact
          icon={ClipboardPaste}
          label="Paste"
          onPress={incoming.paste}
        />
        <Button
          variant="outline"
          compact
          icon={FileUp}
          label="Choose file"
          onPress={incoming.chooseFile}
        />
      </Columns>
      {!!incoming.nudge && <Banner message={incoming.nudge} />}
      {!reading && (
        <EmptyState
          icon={Users}
          title="See their shifts beside yours"
          message="Ask them to open Calendar in Rotapenny and tap the share icon. You can check what they send before it is added."
        />
      )}
      {reading?.ok === false && (
        <Banner
          kind="error"
          title="This rota code couldn't be read"
          message={reading.reason}
        />
      )}
      {code && plan && (
        <ImportPreview plan={plan} range={code} today={today} clock={clock}>
          {plan.sender !== 'known' && (
            <NewSenderFields
              people={people}
              code={code}
              value={choice}
              onChange={changed =>
                setAnswer({ ...changed, sender: code.sender })
              }
            />
          )}
        </ImportPreview>
      )}
    </FormScreen>
  );
}

export default memo(ImportRotaScreen);
