import { Tabs } from 'expo-router/js-tabs';

import { CluePickerTabBar, TAB_ROUTE_NAMES } from './CluePickerTabBar';
import { colors } from '../../theme';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

export function CluePickerTabs({ hunt }: HuntScreenProps) {
  return (
    <Screen header={<Header exit="close" title={`Add egg ${hunt.eggs.length + 1}`} />}>
      <Tabs
        backBehavior="none"
        tabBar={({ state, navigation }) => (
          <CluePickerTabBar
            activeRouteName={state.routes[state.index]?.name}
            onSelect={(routeName) => navigation.navigate(routeName, { huntId: hunt.id })}
          />
        )}
        screenOptions={{
          headerShown: false,
          tabBarPosition: 'top',
          sceneStyle: { backgroundColor: colors.background },
        }}
      >
        {TAB_ROUTE_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </Screen>
  );
}
