import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {StatusBar} from 'react-native';

import {SwitcherProvider} from '../components/switcher/SwitcherProvider';
import {useReferenceSync} from '../hooks/useReferenceData';
import {ignoreClosedScreens} from './stackRouter';
import {TabNavigator} from './TabNavigator';
import {useModules} from './types';

const Stack = createNativeStackNavigator();

export function SignedInStack(): ReactElement {
  const modules = useModules();
  useReferenceSync(modules.flatMap(({referenceSources = []}) => referenceSources));

  return (
    <SwitcherProvider>
      <StatusBar barStyle="light-content" />
      {modules.map(({BackgroundTask}, index) => BackgroundTask && <BackgroundTask key={index} />)}
      <Stack.Navigator UNSTABLE_router={ignoreClosedScreens} screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {modules
          .flatMap(({screens}) => Object.entries(screens))
          .map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
      </Stack.Navigator>
    </SwitcherProvider>
  );
}
