import { useNavigation } from '@react-navigation/native';

/** Opens Money itself, even if its tab was left on an account. */
export function useShowMoney() {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'MoneyArea',
        params: { screen: 'Money', pop: true },
      },
      { pop: true },
    );
}
