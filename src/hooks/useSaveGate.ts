import { createContext, useContext, useEffect, useId, useState } from 'react';

const openGate = () => ({
  /** Counts presses of Save, so that each refusal shows its field again. */
  attempt: 0,
  /** The fields that hold text which gives no value. */
  unread: new Set<string>(),
});

export const SaveGateContext = createContext(openGate());

/** For whatever has the Save button, which provides `gate` to its fields. */
export function useSaveGate() {
  const [gate, setGate] = useState(openGate);

  function trySave(save: () => void) {
    setGate({ ...gate, attempt: gate.attempt + 1 });
    if (gate.unread.size === 0) {
      save();
    }
  }

  return { gate, trySave };
}

/** Refuses Save while a field shows something other than the value that its form holds. */
export function useRefuseSave(isUnread: boolean) {
  const { unread } = useContext(SaveGateContext);
  const id = useId();
  useEffect(() => {
    if (isUnread) {
      unread.add(id);
    }
    return () => {
      unread.delete(id);
    };
  }, [id, isUnread, unread]);
}
