import { useRef, useState } from 'react';
import type Svg from 'react-native-svg';
import { addDays, daysBetween, isWithin, weekRange } from '../domain/days';
import { liveById } from '../domain/records/tables';
import { blankWeeks, sharedRota, whyTooFull } from '../domain/rotaCode/write';
import { selectOwnRota } from '../store/selectors/rotas';
import { selectWeekStart } from '../store/selectors/surroundings';
import { sendRota, type WayToSend } from '../store/thunks/sharing';
import type { Day, DayRange } from '../types/days';
import { useAppDispatch, useAppSelector } from './store';

/** The part of the user's own rota that the share card is about to send. */
export function useOutgoingRota(openedOn: Day) {
  const dispatch = useAppDispatch();
  const rota = useAppSelector(selectOwnRota);
  const sharer = useAppSelector(state => liveById(state.records.sharer));
  const weekStart = useAppSelector(selectWeekStart);
  const [choices, setChoices] = useState({
    from: weekRange(openedOn, weekStart).from,
    weeks: 1,
    name: sharer?.name ?? '',
    showTimes: sharer?.showTimes ?? true,
  });
  const [heldWay, setHeldWay] = useState<WayToSend>();
  const [confirmed, setConfirmed] = useState<DayRange>();
  const [failure, setFailure] = useState<string>();
  const drawing = useRef<Svg>(null);
  const underWay = useRef(false);

  const { from } = choices;
  const to = addDays(from, choices.weeks * 7 - 1);
  const shared = sharedRota(rota, { ...choices, to });
  const blank = blankWeeks(rota, shared, weekStart);

  function choose(changed: Partial<typeof choices>) {
    setChoices(current => ({ ...current, ...changed }));
    setFailure(undefined);
  }

  async function sendUpTo(lastDay: Day, way: WayToSend) {
    if (underWay.current || !drawing.current) {
      return;
    }
    underWay.current = true;
    const part = sharedRota(rota, { ...choices, to: lastDay });
    setFailure(await dispatch(sendRota(part, choices, way, drawing.current)));
    underWay.current = false;
  }

  function send(way: WayToSend) {
    const isConfirmed = (day: Day) => !!confirmed && isWithin(day, confirmed);
    if (blank && ![blank.from, blank.to].every(isConfirmed)) {
      setHeldWay(way);
    } else {
      sendUpTo(to, way);
    }
  }

  const question = blank &&
    heldWay && {
      blank,
      onClose: () => setHeldWay(undefined),
      onShareUpTo(lastDay: Day) {
        setConfirmed({ from, to: lastDay });
        choose({ weeks: (daysBetween(from, lastDay) + 1) / 7 });
        sendUpTo(lastDay, heldWay);
      },
    };

  return {
    choices,
    choose,
    moveByWeeks: (count: number) => choose({ from: addDays(from, count * 7) }),
    shared,
    drawing,
    send,
    /** Set while sending waits to hear whether blank weeks are free. */
    question,
    fault: whyTooFull(shared) ?? failure,
  };
}
