import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {AcceptInvitationScreen} from '../screens/auth/AcceptInvitationScreen';
import {ForgotPasswordScreen} from '../screens/auth/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import type {ParamList} from './types';

declare module './types' {
  interface ScreenParams {
    SignIn: undefined;
    AcceptInvitation: {email: string};
    ForgotPassword: {email: string};
    ResetPassword: {email: string; isMailed?: boolean};
  }
}

const Stack = createNativeStackNavigator<ParamList>();

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
