import {
  createContext,
  memo,
  useContext,
  useLayoutEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { Provider, useStore } from 'react-redux';
import { pausable } from '../store/pausable';

/** The key of the tab being drawn. `useNavigationState` misses a tab chosen through nested params. */
export const ChosenTabContext = createContext<string | undefined>(undefined);

interface Props {
  routeKey: string;
  children: ReactNode;
}

/** While another tab is chosen, this one works nothing out. It catches up before it is seen. */
function RestingTab({ routeKey, children }: Props) {
  const store = useStore();
  const view = useMemo(() => pausable(store), [store]);
  const isChosen = useContext(ChosenTabContext) === routeKey;
  useLayoutEffect(
    () => (isChosen ? undefined : view.pause()),
    [isChosen, view],
  );
  return <Provider store={view}>{children}</Provider>;
}

export default memo(RestingTab);
