import { Navigator, TabRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { AfterFirstPaint } from './AfterFirstPaint';
import { WebTabBar } from './WebTabBar';

function Tabs() {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index];
  const [openedKeys, setOpenedKeys] = useState<string[]>([]);
  if (current && !openedKeys.includes(current.key)) setOpenedKeys([...openedKeys, current.key]);

  return (
    <NavigationContent>
      {openedKeys.map((key) => (
        <View key={key} className="flex-1" style={key !== current?.key && { display: 'none' }}>
          {descriptors[key]?.render()}
        </View>
      ))}
      <AfterFirstPaint>
        <WebTabBar current={current?.name} onOpen={(name) => navigation.navigate(name)} />
      </AfterFirstPaint>
    </NavigationContent>
  );
}

/** A tab is drawn when it is first opened, and keeps its state from then on. */
export function TabNavigator() {
  return (
    <Navigator router={TabRouter} initialRouteName="index">
      <Tabs />
    </Navigator>
  );
}
