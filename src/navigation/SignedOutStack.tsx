import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {AcceptInvitationScreen} from '../screens/auth/AcceptInvitationScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import type {ParamList} from './types';

declare module './types' {
  interface ScreenParams {
    SignIn: undefined;
    AcceptInvitation: {email: string};
  }
}

const Stack = createNativeStackNavigator<ParamList>();

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
    </Stack.Navigator>
  );
}
